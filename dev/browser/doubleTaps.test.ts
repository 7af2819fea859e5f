import { fhr } from '@lahira/domain/test/labours';
import { close } from '@lahira/server/test/writes';
import { expect, test } from './fixtures';
import { atCaseList, recorded } from './routines';

const keyOf = ({ sheet }, group, name) =>
  sheet.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });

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

test('a double tap on Save stores one entry and leaves the next sheet untouched', async ({
  clinic,
}) => {
  const phone = await atCaseList(clinic);
  await phone.startRound();
  await phone.choose('Fetal heart rate', '140');

  await phone.saveButton().dblclick({ delay: 40 });

  await expect(phone.sheet).toContainText('2/3');
  await expect(phone.sheet.getByRole('alert')).toHaveText(['Saved FHR 140']);
  await phone.tap('Close');
  await expect.poll(async () => (await clinic.sari.pull()).observations.length).toBe(7);
});

test('a double tap on Start partograph does not reach Baby born on the next screen', async ({
  clinic,
}) => {
  const phone = await clinic.phoneOf(clinic.sari);
  await phone.tap('New case');
  await phone.type({ 'Patient name': 'Siti', Age: '26', Gestation: '39', Gravida: '2', Para: '1' });
  await phone.choose('Membranes', 'Intact');

  await phone.button('Start partograph').dblclick({ delay: 80 });

  await phone.tap('Round');
  await expect(phone.sheet).toContainText('Fetal heart rate');
});

test('a double tap on Skip skips one sheet', async ({ clinic }) => {
  const phone = await atCaseList(clinic);
  await phone.startRound();

  await phone.button('Skip').dblclick({ delay: 40 });

  await expect(phone.sheet).toContainText('2/3');
});

test('a double tap on a dilation stores no descent', async ({ clinic }) => {
  const phone = await clinic.atBedside();
  await phone.tap('Full exam', 'Skip', 'Skip', 'Skip', 'Skip', 'Skip');

  await keyOf(phone, 'Dilation', '5').dblclick({ delay: 60 });

  await expect(phone.sheet.getByRole('alert')).toHaveText(['Saved Dilation 5 cm']);
  await phone.tap('Close');
  await expect.poll(recorded(clinic)).toEqual(['dilation 5']);
});

test('a double tap on a systolic gives no diastolic', async ({ clinic }) => {
  const phone = await clinic.atBedside();
  await phone.startEntry('bp');

  await keyOf(phone, 'Systolic', '120').dblclick({ delay: 40 });

  await expect(phone.box('Diastolic')).toHaveValue('');
});
