import { fhr } from '@lahira/domain/test/labours';
import { close } from '@lahira/server/test/writes';
import { expect, test } from './fixtures';

test('a double tap dismisses only one of two closed cases', async ({ clinic }) => {
  const caseIds = [await clinic.admit(fhr('09:55', 90)), await clinic.admit(fhr('09:55', 90))];
  const phone = await clinic.phoneOf(await clinic.newMidwife());
  await expect(phone.part('case-card')).toHaveCount(2);
  await clinic.sari.push(...caseIds.map((caseId) => close(caseId)));
  await expect(phone.part('case-notice')).toHaveCount(2);

  await phone.button('Dismiss').first().dblclick({ delay: 80 });
  await phone.openTab('History');
  await phone.openTab('Labours');

  await expect(phone.part('case-notice')).toHaveCount(1);
});
