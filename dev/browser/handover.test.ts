import { caseAdmitted, everythingAt } from '@lahira/domain/test/labours';
import { newColleague } from '@lahira/server/test/callers';
import { expect, test } from './fixtures';

test('three women, each with a note, are handed over in 6 taps and accepted in 2', async ({
  clinic,
}) => {
  for (const patientName of ['Siti', 'Maria', 'Ayu']) {
    await clinic.admit(caseAdmitted('08:00', { patientName }), ...everythingAt('09:45'));
  }
  await newColleague(clinic.api, clinic.sari, 'Rina');
  const dewi = await clinic.phoneOf(await clinic.newMidwife());
  const sari = await clinic.phoneOf(clinic.sari);

  await sari.tap('Hand over');
  await sari.choose('Hand over to', 'Dewi');
  await sari.type({
    'Note for Siti': 'Wants to walk',
    'Note for Maria': 'Has not eaten',
    'Note for Ayu': 'Husband on his way',
  });
  await sari.tap('Hand over 3 women');
  await dewi.tap('Handover from Sari: 3 women to accept');
  await expect(dewi.part('handover-card').filter({ hasText: 'Maria' })).toContainText(
    'Has not eaten',
  );
  await dewi.tap('Accept 3 women');

  await expect(sari.button('Go off duty')).toBeVisible();
  expect([sari.taps, dewi.taps]).toEqual([6, 2]);
});
