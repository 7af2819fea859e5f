import {
  babyCheck,
  birth,
  bloodLoss,
  bp,
  byDewi,
  caseAdmitted,
  fhr,
  iso,
  ofTwin,
  placenta,
  sign,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, tap } from '../../../test/renderApp';

it('records a danger sign in one tap more', async () => {
  const app = await atBedside();

  await tap('Emergency', 'Cord prolapse');

  expect((await app.stored()).observations).toMatchObject([
    { type: 'sign', code: 'cord_prolapse', takenAt: iso('10:00') },
  ]);
});

it('brings the signs back when she undoes a wrong one', async () => {
  await atBedside();

  await tap('Emergency', 'Fit', 'Undo');

  expect(await screen.findByRole('button', { name: 'Unconscious' })).toBeVisible();
});

it('records an action as its code, in one tap', async () => {
  const app = await atBedside();

  await tap('Emergency', 'Help called');

  expect((await app.stored()).notes).toMatchObject([{ action: 'help_called', deleted: false }]);
});

it("records from the second twin's tile for that twin", async () => {
  const app = await atBedside([
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:40'),
    birth('09:55', { fetus: 2 }),
  ]);

  await tap('Emergency', /\(Baby 2\),/);
  await choose('Baby’s condition', 'Not breathing');
  await tap(/^Save/);

  expect((await app.stored()).observations).toMatchObject([{ code: 'not_breathing', fetus: 2 }]);
});

it('strikes an action out on Undo', async () => {
  const app = await atBedside();

  await tap('Emergency', 'Oxygen', 'Undo');

  expect((await app.stored()).notes).toMatchObject([{ deleted: true }]);
});

it('shows the time since the emergency began', async () => {
  await atBedside([sign('09:48', 'fit')]);

  await tap('Emergency');

  expect(screen.getByTestId('emergency-timer')).toHaveTextContent(/12 min.*since 09:48/);
});

it('shows a vital sign with when it is next due', async () => {
  await atBedside([bp('09:55', 170, 110)]);

  await tap('Emergency');

  expect(screen.getByLabelText('BP · 09:55, 170/110 (!), in 10 min')).toBeVisible();
});

it('shows the blood total', async () => {
  await atBedside([birth('09:30'), bloodLoss('09:40', 400), bloodLoss('09:55', 200)]);

  await tap('Emergency');

  expect(screen.getByLabelText(/^Blood in all · 09:55, 600 mL/)).toBeVisible();
});

it('asks whether a loss that two midwives recorded was one', async () => {
  await atBedside([birth('09:40'), bloodLoss('09:55', 300), byDewi(bloodLoss('09:56', 300))]);

  await tap('Emergency');

  expect(screen.getByText(/may be recorded twice/)).toBeVisible();
});

it('lists the placenta in the timed log', async () => {
  await atBedside([birth('09:40'), placenta('09:50'), bloodLoss('09:55', 600)]);

  await tap('Emergency');

  expect(screen.getByText('09:50')).toBeVisible();
});

describe('Refer', () => {
  const babyInDanger = [birth('09:50'), babyCheck('09:52', 'not_breathing')];

  it('is for the baby when only the baby is in danger', async () => {
    await atBedside(babyInDanger);

    await tap('Emergency', 'Refer');

    expect(screen.getByRole('heading', { name: 'Newborn referral' })).toBeVisible();
  });

  it.each([
    ['fetal distress', fhr('09:45', 92)],
    ['shoulder dystocia', sign('09:48', 'shoulder_dystocia')],
  ])('is for the baby who was born after %s', async (_name, inLabour) => {
    await atBedside([inLabour, ...babyInDanger]);

    await tap('Emergency', 'Refer');

    expect(screen.getByRole('heading', { name: 'Newborn referral' })).toBeVisible();
  });

  it('is for the living twin when the graver warning is about the one who died', async () => {
    await atBedside([
      caseAdmitted('08:00', { fetusCount: 2 }),
      birth('09:30', { apgar5: 5 }),
      birth('09:40', { fetus: 2, diedAt: iso('09:55') }),
      ofTwin(2, babyCheck('09:41', 'not_breathing')),
    ]);

    await tap('Emergency', 'Refer');

    expect(screen.getByText('Baby 1 · Siti Aminah')).toBeVisible();
  });

  it('is for the mother while her second twin is in distress', async () => {
    const twins = caseAdmitted('08:00', { fetusCount: 2 });
    await atBedside([twins, ...babyInDanger, ofTwin(2, fhr('09:55', 92))]);

    await tap('Emergency', 'Refer');

    expect(screen.getByRole('heading', { name: 'Referral summary' })).toBeVisible();
  });

  it('is for the mother who had a fit before the birth', async () => {
    await atBedside([sign('09:30', 'fit'), sign('09:48', 'shoulder_dystocia'), ...babyInDanger]);

    await tap('Emergency', 'Refer');

    expect(screen.getByRole('heading', { name: 'Referral summary' })).toBeVisible();
  });

  it('is for the mother when she is in danger too', async () => {
    await atBedside([...babyInDanger, bloodLoss('09:55', 700)]);

    await tap('Emergency', 'Refer');

    expect(screen.getByRole('heading', { name: 'Referral summary' })).toBeVisible();
  });
});

it('records which twin was ventilated, in one tap', async () => {
  const app = await atBedside([
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:50'),
    birth('09:55', { fetus: 2 }),
  ]);

  await tap('Emergency', 'Ventilation (Baby 2)');

  expect((await app.stored()).notes).toMatchObject([{ action: 'ventilation', patient: 2 }]);
});

it('counts a fit that two midwives recorded once, when she says that it was one', async () => {
  const app = await atBedside([sign('09:55', 'fit'), byDewi(sign('09:56', 'fit'))]);

  await tap('Emergency', 'Check', 'It was one');

  const { observations } = await app.stored();
  expect(observations.filter(({ deleted }) => !deleted)).toMatchObject([{ takenAt: iso('09:55') }]);
});

it('numbers the first twin in the emergency log', async () => {
  await atBedside([caseAdmitted('08:00', { fetusCount: 2 }), birth('09:55')]);
  await tap('Emergency');

  expect(await screen.findByTestId('log-row')).toHaveTextContent(/Baby 1 born/);
});
