import {
  acknowledgement,
  birth,
  bloodLoss,
  bp,
  caseAdmitted,
  closing,
  dilation,
  iso,
  labourWith,
  placenta,
  pulse,
  referral,
  temp,
  uterus,
} from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { atBedside, renderApp, tap, type } from '../../../test/renderApp';

it('lists the rule, its first, worst and latest value, and their times', async () => {
  await atBedside([bp('08:00', 142, 90), bp('09:00', 170, 112), bp('09:30', 150, 95)]);

  await tap(/^Severe hypertension/);

  expect(screen.getByTestId('warning-bp_high')).toHaveTextContent(
    /Urgent.*First: BP 142\/90 · 08:00.*Worst: BP 170\/112 · 09:00.*Latest: BP 150\/95 · 09:30/,
  );
});

it('shows who acknowledged a warning, and her note', async () => {
  await atBedside([bp('09:30', 150, 95)]);
  await tap(/^High blood pressure/, 'Acknowledge');

  await type({ 'Anything else': 'Called the doctor' });
  await tap('Acknowledge');

  expect(await screen.findByText('Acknowledged by Sari at 10:00: Called the doctor')).toBeVisible();
});

it('keeps an acknowledged warning on the chart', async () => {
  await atBedside([bp('09:30', 150, 95)]);

  await tap(/^High blood pressure/, 'Acknowledge', 'Acknowledge', 'Back');

  expect(screen.getByText('BP 150/95 · 09:30 · Acknowledged')).toBeVisible();
});

it.each([
  ['11:44', 'Alert line crossed'],
  ['11:45', 'Nearing the action line'],
  ['12:00', 'Action line reached'],
  ['12:01', 'Action line crossed'],
])('calls no progress from 08:00 to %s "%s"', async (clock, title) => {
  await atBedside([dilation('08:00', 4), dilation(clock, 4)], { clock });

  expect(screen.getByText(title)).toBeVisible();
});

it('gives an absent pulse its own title', async () => {
  await atBedside([pulse('10:00', 'absent')]);

  expect(screen.getByText('No pulse felt')).toBeVisible();
});

it('says when the next check is due and which limit was crossed, and offers Refer', async () => {
  await atBedside([bp('10:00', 150, 95)]);

  await tap(/^High blood pressure/);

  expect(screen.getByTestId('warning-bp_high')).toHaveTextContent(
    /Next check: BP · 11:00.*Limit: systolic 140 or diastolic 90, or more.*Refer/,
  );
});

it('does not call her pre-eclampsia resolved by the birth', async () => {
  await atBedside([
    caseAdmitted('08:00', { riskFactors: ['hypertension'] }),
    birth('09:40'),
    temp('09:50', 38.4),
  ]);

  await tap(/^Fever/);

  expect(screen.getByTestId('warning-admission_risk')).toHaveTextContent(
    /^Risk factorsPre-eclampsia/,
  );
});

describe('once she has left on a referral without this midwife', () => {
  beforeEach(async () => {
    await renderApp({
      entries: [
        caseAdmitted('08:00'),
        birth('09:00', { weightGrams: 2200 }),
        placenta('09:05'),
        bp('09:10', 170, 115),
        referral('09:15', { leftAt: iso('09:20') }),
      ],
    });
    await tap(/^SA/, /^Severe hypertension/);
  });

  it('gives no next check of the mother', () => {
    expect(screen.getByTestId('warning-bp_high')).not.toHaveTextContent(/Next check/);
  });

  it('gives the next check of a baby who may have stayed', () => {
    expect(screen.getByTestId('warning-baby_small')).toHaveTextContent(/Next check: Baby check/);
  });
});

describe('in a haemorrhage', () => {
  const bleeding = [
    birth('09:20'),
    placenta('09:30'),
    bloodLoss('09:40', 600),
    uterus('09:40', 'soft'),
    bp('09:45', 80, 50),
    bloodLoss('09:55', 10),
  ];

  it('gives the total and the time that it began', async () => {
    await atBedside(bleeding);

    expect(screen.getByText('610 mL in all · since 09:40 · Urgent')).toBeVisible();
  });

  it('acknowledges every warning at once, with her actions', async () => {
    await atBedside(bleeding);

    await tap(/^Haemorrhage/, 'Acknowledge all 3');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Help called' }));
    await tap('Acknowledge');

    expect(await screen.findAllByText('Acknowledged by Sari at 10:00: Help called')).toHaveLength(
      3,
    );
  });
});

describe('with an acknowledged urgent warning and a mild open one', () => {
  const severe = bp('09:00', 170, 115);
  const entries = [
    severe,
    acknowledgement('09:05', 'bp_high', labourWith(severe)),
    temp('09:30', 38),
  ];

  it('keeps the urgent one on the bar', async () => {
    await atBedside(entries);

    expect(screen.getByRole('button', { name: /^Severe hypertension/ })).toHaveTextContent(
      /1 open/,
    );
  });
});

it('keeps her risk factors in view beside a warning', async () => {
  await renderApp({
    entries: [caseAdmitted('08:00', { riskNotes: 'Asthma' }), bp('09:30', 150, 95)],
  });

  await tap(/^SA/);

  expect(screen.getByText('Asthma')).toBeVisible();
});

it("shows a closed case's warnings as history", async () => {
  await renderApp({ entries: [caseAdmitted('08:00'), bp('09:00', 170, 115), closing('09:30')] });

  await tap(/History/, /Siti/, 'Past warnings (1)');

  const card = screen.getByTestId('warning-bp_high');
  expect(card).toHaveTextContent(/^Unresolved at closing/);
  expect(card).not.toHaveTextContent(/Refer|Acknowledge/);
});

it('does not offer to record again an action that she tapped on the emergency page', async () => {
  await atBedside([bp('09:55', 170, 115)]);

  await tap('Emergency', 'Help called', 'Back', /^Severe hypertension/, 'Acknowledge');

  expect(screen.getByText('Already recorded: Help called 10:00')).toBeVisible();
  expect(screen.queryByRole('checkbox', { name: 'Help called' })).toBeNull();
});

describe('the warning of a baby who has died', () => {
  const died = birth('09:40', { apgar5: 1, diedAt: iso('09:55') });

  it('offers no referral', async () => {
    await atBedside([died]);
    await screen.findByText(/^Low Apgar/);

    expect(screen.queryByRole('button', { name: 'Refer' })).toBeNull();
  });

  it('refers the living twin whom it is also about', async () => {
    const living = birth('09:45', { fetus: 2, apgar5: 5 });
    await atBedside([caseAdmitted('08:00', { fetusCount: 2 }), died, living]);

    await tap('Refer');

    expect(await screen.findByText(/^Baby 2 · Siti Aminah/)).toBeVisible();
  });
});

describe('the warning that twins share', () => {
  const twins = [
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:40', { apgar5: 3 }),
    birth('09:45', { fetus: 2, apgar5: 5 }),
  ];

  it("gives each one's finding above the chart", async () => {
    await atBedside(twins);

    expect(await screen.findByText(/Baby 2 · 09:45; .*Baby 1 · 09:40/)).toBeVisible();
  });

  it('refers the twin whom she picks', async () => {
    await atBedside(twins);

    await tap(/^Low Apgar/, 'Refer Baby 1');

    expect(await screen.findByText(/^Baby 1 · Siti Aminah/)).toBeVisible();
  });
});

it('records whom an action that she ticks was for', async () => {
  const app = await atBedside([birth('09:50'), bp('09:55', 150, 95)]);
  await tap(/^High blood pressure/, 'Acknowledge');

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Oxygen (Mother)' }));
  await tap('Acknowledge');

  expect((await app.stored()).notes).toMatchObject([{ action: 'oxygen', patient: 0 }]);
});
