import { caseAdmitted, closing, drug, everythingAt } from '@lahira/domain/test/labours';
import { expect, test } from './fixtures';

test('a fit, a known magnesium dose and BP 170/110 take 11 taps from Case List, with no typing', async ({
  clinic,
}) => {
  await clinic.admit(
    caseAdmitted('02:00'),
    drug('03:00', 'MgSO4', '4 g IV'),
    closing('04:00', 'referred_out'),
  );
  await clinic.admit(...everythingAt('09:30'));
  const phone = await clinic.phoneOf(clinic.sari);

  await phone.openCase();
  await phone.tap('Emergency', 'Fit');
  await phone.tap('Drug', 'Magnesium sulfate (MgSO4)');
  await phone.enter(['Recorded before at this facility', '4 g IV']);
  await phone.tap(/^BP/);
  await phone.enter(['Systolic', '170'], ['Diastolic', '110']);

  await expect(phone.part('log-row').filter({ hasText: '10:00' })).toHaveText([
    /BP 170\/110/,
    /Magnesium sulfate \(MgSO4\) 4 g IV/,
    /Fit/,
  ]);
  expect(phone.taps).toBe(11);
});
