import { birth, caseAdmitted, newerCopy } from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { atBedside, flush, tap, type } from '../../../test/renderApp';

const born = birth('09:00', { mode: 'spontaneous_vaginal' });

it('stores an identity as it is typed, in groups', async () => {
  const app = await atBedside([born]);
  await tap('More', /^Papers/, /^Identity/);

  await type({ NIK: '3204 1145 0798 0003', "Baby's name": 'Ayu', 'Child number': '2' });
  await tap('Save');

  expect(await app.stored()).toMatchObject({
    case: { nik: '3204114507980003' },
    births: [{ babyName: 'Ayu', childNumber: 2, mode: 'spontaneous_vaginal' }],
  });
});

it('says why a NIK is refused', async () => {
  await atBedside([born]);
  await tap('More', /^Papers/, /^Identity/);

  await type({ NIK: '3204 1145' });
  await tap('Save');

  expect(await screen.findByText('A NIK has 16 digits')).toBeVisible();
});

it('keeps an identity that is added from Close case, and points out the rest in Review', async () => {
  await atBedside([born]);
  await tap('Close case', /^Identity/);
  await type({ NIK: '3204114507980003', "Baby's name": 'Ayu' });

  await tap('Save', 'Review');

  expect(
    screen.getByText(/the claim: Payer, .*occupation, Child number.*only by reopening/),
  ).toBeVisible();
});

it("gives a twin her own name back after a restart, though the other's card has gone", async () => {
  const twins = [caseAdmitted('08:00', { fetusCount: 2 }), born, birth('09:10', { fetus: 2 })];
  const stillborn = newerCopy(born, { liveBirth: false });
  const app = await atBedside(twins);
  await tap('More', /^Papers/, /^Identity/);
  const [first, second] = screen.getAllByLabelText("Baby's name");
  await fireEvent.changeText(first, 'Nala');
  await fireEvent.changeText(second, 'Nakula');
  await flush();

  await app.restart([stillborn]);
  await screen.findByText(/What you had typed is back/);
  await tap('Save');

  const { births } = await app.stored();
  expect(births.find(({ fetus }) => fetus === 2).babyName).toBe('Nakula');
});
