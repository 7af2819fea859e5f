import { birth } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, tap, type } from '../../../test/renderApp';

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
