import { birth, caseAdmitted, iso, placenta } from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { atBedside, choose, flush, tap, type } from '../../../test/renderApp';

const TWINS = caseAdmitted('08:00', { fetusCount: 2 });
const twinsBorn = () => [TWINS, birth('09:00'), birth('09:10', { fetus: 2 })];

it('records vitamin K1 for one twin in one tap', async () => {
  const app = await atBedside(twinsBorn());

  await tap('Vitamin K1 · Baby 2: Done now');

  const given = (await app.stored()).births.filter(({ vitaminKAt }) => vitaminKAt);
  expect(given).toMatchObject([{ fetus: 2, vitaminKAt: iso('10:00') }]);
});

it("takes one twin's temperature without asking for the other's", async () => {
  const app = await atBedside(twinsBorn());

  await tap(/temp \(Baby 2\): Enter/);
  await choose(/temperature/, '37');
  await tap(/^Save/);

  expect((await app.stored()).observations).toMatchObject([
    { type: 'baby_temp', fetus: 2, valueNum: 37 },
  ]);
});

it("takes the first twin's earlier heart rate while the second is unborn", async () => {
  const app = await atBedside([TWINS, birth('09:50')]);

  await tap('After birth', 'Taken before the birth: FHR (Baby 1)');
  await choose('Fetal heart rate', '140');
  await tap(/^Save/);
  await choose('Time', '09:45');

  expect((await app.stored()).observations).toMatchObject([
    { type: 'fhr', fetus: 1, takenAt: iso('09:45') },
  ]);
});

it('records the time and cause of a death after a live birth', async () => {
  const app = await atBedside([birth('09:00')]);

  await tap('Referred or died');
  await flush(() => fireEvent.press(screen.getByRole('checkbox', { name: 'Died' })));
  await type({ 'Cause of death': 'Asphyxia' });
  await tap('Save');

  expect((await app.stored()).births).toMatchObject([
    { liveBirth: true, diedAt: iso('10:00'), deathCause: 'Asphyxia' },
  ]);
});

it('shows care that version 1 ticked in the delivery notes', async () => {
  await atBedside([birth('09:00'), placenta('09:10', { newbornCare: ['vitamin_k'] })]);

  expect(screen.getByTestId('baby-card-1')).toHaveTextContent(/Vitamin K1Ticked, with no time/);
});

it("shares a referred baby's letter without referring the mother", async () => {
  const app = await atBedside([
    birth('09:00', { referredAt: iso('09:40'), referralCause: 'Asphyxia' }),
  ]);

  await tap(/^Newborn referral/, 'Share PDF');

  expect(app.services.shared).toEqual([expect.stringContaining('Asphyxia')]);
  expect((await app.stored()).referral).toBeUndefined();
});

it('records the check of a referred baby who is waiting for the ambulance', async () => {
  const app = await atBedside([
    birth('09:00', { referredAt: iso('09:40'), referralCause: 'Asphyxia' }),
  ]);

  await tap('Baby check: Enter');
  await choose('Baby’s condition', 'Blue');
  await tap(/^Save Baby/);

  expect((await app.stored()).observations).toMatchObject([{ type: 'baby_check', code: 'blue' }]);
});
