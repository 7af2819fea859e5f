import { withoutDeleted } from '@lahira/domain';
import {
  birth,
  bloodLoss,
  byDewi,
  dilation,
  drug,
  fhr,
  injection,
  iso,
  oxytocin,
  warningStatus,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { saveHeartRate, timesOf } from '../../../../test/readings';
import { atBedside, choose, tap } from '../../../../test/renderApp';

async function openAt(app, button, clock) {
  await tap('Add', button, 'Time: Now', 'Pick a time');
  await app.pick(clock);
}

it('judges a column copied from paper as it would have live', async () => {
  const app = await atBedside([oxytocin('09:00', 8)]);

  await openAt(app, 'Add FHR', '09:30');
  await saveHeartRate('100');
  await openAt(app, 'Add Contractions', '09:30');
  await choose('Count in 10 min', '6');
  await choose('Seconds', '40');
  await tap(/^Save Contractions/);
  await openAt(app, 'Add Oxytocin', '09:30');
  await tap('Stop oxytocin');
  await openAt(app, 'Add FHR', '09:30');
  await saveHeartRate('140');

  const labour = await app.stored();
  expect(
    ['contractions_excessive', 'fhr_abnormal'].map((rule) => warningStatus(rule, labour)),
  ).toEqual(['urgent', 'resolved']);
});

it('stores a re-check within the minute at its true time', async () => {
  const app = await atBedside([fhr('10:00', 100)]);

  await tap('Add', 'Add FHR');
  await saveHeartRate();

  expect(await timesOf(app)).toEqual([iso('10:00'), iso('10:00')]);
});

it('asks before it takes a time that has not come yet for yesterday', async () => {
  await openAt(await atBedside([], { clock: '08:30' }), 'Add FHR', '08:40');

  expect(screen.getByText('08:40 has not come yet today. Did you mean yesterday?')).toBeVisible();
});

it("keeps the day when she corrects the time of yesterday's entry", async () => {
  const app = await atBedside([fhr('08:00', 140)], { clock: '09:00+1' });
  await tap('Table', /^FHR 140/, 'Edit', /^Time: /, 'Pick a time');

  await app.pick('08:15');
  await tap('Save FHR 140');

  expect(await timesOf(app)).toEqual([iso('08:15')]);
});

it.each([
  ['Now, 10:40', '10:40'],
  ['At 10:00', '10:00'],
])('dates a full exam resumed after 40 minutes by her answer "%s"', async (answer, clock) => {
  const app = await atBedside();
  await tap('Full exam');
  await saveHeartRate();

  app.setClock('10:40');
  await choose('Count in 10 min', '0');
  await tap('Save Contractions 0', answer);

  expect(await timesOf(app)).toEqual([iso('10:00'), iso(clock)]);
});

describe('a value that has waited 40 minutes for Save', () => {
  let app;

  beforeEach(async () => {
    app = await atBedside();
    await tap('Round');
    await choose('Fetal heart rate', '100');
    await choose('Last digit', '4');
    app.setClock('10:40');
  });

  it.each([
    ['Now, 10:40', '10:40'],
    ['At 10:00', '10:00'],
  ])('is dated by her answer "%s"', async (answer, clock) => {
    await tap('Save FHR 104', answer);

    expect(await timesOf(app)).toEqual([iso(clock)]);
  });

  it('leaves the rest of the round at the present time', async () => {
    await tap('Save FHR 104', 'At 10:00');

    await choose('Count in 10 min', '0');
    await tap('Save Contractions 0');

    expect(await timesOf(app)).toEqual([iso('10:00'), iso('10:40')]);
  });

  it('needs no question once she has entered it afresh', async () => {
    await choose('Last digit', '6');

    await tap('Save FHR 106');

    expect(await timesOf(app)).toEqual([iso('10:40')]);
  });
});

it('says that nothing was saved for a column that she skipped', async () => {
  await openAt(await atBedside(), 'Add FHR', '08:00');
  await saveHeartRate();

  await tap('Go on to 08:30', 'Skip');

  expect(screen.getByText('Nothing was saved for 08:30.')).toBeVisible();
});

it('asks about a back-dated 8 cm before an existing 6 cm', async () => {
  await openAt(await atBedside([dilation('09:50', 6)]), 'Add Dilation', '09:30');

  await choose('Dilation', '8');
  await tap('Save Dilation 8 cm');

  expect(screen.getByText('She was 6 cm at 09:50.')).toBeVisible();
});

it('dates a 10 cm that she adds after the birth before it', async () => {
  const app = await atBedside([birth('09:50')]);
  await tap('Taken before the birth: Dilation');
  await choose('Dilation', '10');
  await tap('Save Dilation 10 cm');

  await choose('Time', '09:30');

  expect(await timesOf(app)).toEqual([iso('09:30')]);
});

it('shows the true dose of oxytocin that was entered as a drug in the injection row', async () => {
  await atBedside([birth('09:50'), drug('09:51', 'oksitosin', '5 U IV')]);

  expect(screen.getByText('5 U IV · 09:51')).toBeVisible();
});

it('asks before a second tap records the injection again in the same minute', async () => {
  const app = await atBedside([birth('09:59')]);

  await tap('Oxytocin 10 U IM: Given', 'Oxytocin 10 U IM: + 10 U IM', 'Cancel');

  expect((await app.stored()).medications).toHaveLength(1);
});

it('counts once an injection that she and a colleague both record', async () => {
  const app = await atBedside([birth('09:57'), byDewi(injection('09:58'))]);

  await tap('Oxytocin 10 U IM: + 10 U IM', 'It was one');

  expect(withoutDeleted((await app.stored()).medications)).toHaveLength(1);
});

it('stores with her answer which copy was to stay', async () => {
  const kept = byDewi(injection('09:58'));
  const app = await atBedside([birth('09:57'), kept]);

  await tap('Oxytocin 10 U IM: + 10 U IM', 'It was one');

  const { medications } = await app.stored();
  expect(medications.find(({ deleted }) => deleted).duplicateOf).toBe(kept.record.id);
});

describe("a blood loss that a sync shows beside a colleague's", () => {
  beforeEach(async () => {
    await atBedside([birth('09:30'), bloodLoss('09:50', 200), byDewi(bloodLoss('09:52', 200))]);
    await tap('Check');
  });

  it('counts once if it was one', async () => {
    await tap('It was one');

    expect(screen.queryByText('400 mL')).toBeNull();
  });

  it('is not asked about again if they were two', async () => {
    await tap('They were two');

    expect(screen.queryByText(/may be recorded twice/)).toBeNull();
  });

  it('stays in question if she closes the sheet', async () => {
    await tap('Close');

    expect(screen.getByText(/may be recorded twice/)).toBeVisible();
  });
});
