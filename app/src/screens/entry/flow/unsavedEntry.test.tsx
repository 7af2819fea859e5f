import {
  byDewi,
  CASE_ID,
  caseAdmitted,
  closing,
  iso,
  newerCopy,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { unsyncedWrites } from '@db/readOutbox';
import { atBedside, choose, DATABASE_NAME, flush, tap, type } from '../../../../test/renderApp';

const NOTE = 'Drip stopped, doctor told';
const RESTORED = 'What you had typed is back. It is not saved yet.';
let app;

async function restartToSheet(arriving?) {
  await flush();
  await app.restart(arriving);
  await screen.findByText(RESTORED);
}

async function restartAtNew(kind) {
  await flush();
  await app.restart();
  await tap(/^SA/, 'Add', `Add ${kind}`);
  await flush();
}

describe('a note that she had typed when the app was ended', () => {
  beforeEach(async () => {
    app = await atBedside();
    await tap('Add', 'Add Note');
    await type({ 'What was done or seen': NOTE });
    await restartToSheet();
  });

  it('is back on the screen', () => {
    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
  });

  it('survives being ended again', async () => {
    await restartToSheet();

    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
  });

  it('does not come back once it is saved', async () => {
    await tap('Save');

    await restartAtNew('Note');

    expect(screen.queryByDisplayValue(NOTE)).toBeNull();
  });

  it('does not come back once it is discarded', async () => {
    await tap('Close', 'Discard');

    await restartAtNew('Note');

    expect(screen.queryByDisplayValue(NOTE)).toBeNull();
  });

  it('opens no second sheet when she returns to the chart', async () => {
    await tap('Save', 'Emergency', 'Back');

    expect(screen.queryByLabelText('What was done or seen')).toBeNull();
  });

  it('leaves her one step from the list', async () => {
    await tap('Save', 'Back');

    expect(screen.getByRole('button', { name: 'New case' })).toBeVisible();
  });
});

describe('a drug that she had typed when the app was ended', () => {
  const closedMeanwhile = [caseAdmitted('08:00'), closing('10:00')].map((entry) =>
    newerCopy(byDewi(entry)),
  );

  beforeEach(async () => {
    app = await atBedside();
    await tap('Add', 'Add Drug', 'Tranexamic acid');
    await type({ Dose: '1 g IV' });
  });

  it('can be saved as she left it', async () => {
    await restartToSheet();

    await tap('Save Tranexamic acid 1 g IV');

    expect((await app.stored()).medications).toMatchObject([{ dose: '1 g IV' }]);
  });

  it('does not come back once it is saved', async () => {
    await restartToSheet();
    await tap('Save Tranexamic acid 1 g IV');

    await restartAtNew('Drug');

    expect(screen.queryByDisplayValue('Tranexamic acid')).toBeNull();
  });

  it('waits until she has said what time it is', async () => {
    const clock = JSON.parse(await app.services.settings.get('clock'));
    await app.services.settings.set('clock', JSON.stringify({ ...clock, trust: 'doubted' }));
    await app.restart();

    await tap(/^Lahira's estimate/);

    expect(await screen.findByText(RESTORED)).toBeVisible();
  });

  it('can be saved although a colleague has closed the case', async () => {
    await restartToSheet(closedMeanwhile);

    await tap('Save Tranexamic acid 1 g IV');

    expect((await app.stored()).medications).toMatchObject([{ dose: '1 g IV' }]);
  });

  it('tells her of that closing', async () => {
    await restartToSheet(closedMeanwhile);

    expect(screen.getByText(/can still be saved/)).toBeVisible();
  });

  it('is sent as begun before that closing, also after a second restart', async () => {
    await restartToSheet(closedMeanwhile);
    await restartToSheet();

    await tap('Save Tranexamic acid 1 g IV');

    const db = await app.services.databases.open(DATABASE_NAME);
    const [{ write }] = await unsyncedWrites(db, CASE_ID);
    expect(write.caseVersion).toBeLessThan((await app.stored()).case.version);
  });
});

it('brings back a drip that she had reached from the list of drugs, with its time', async () => {
  app = await atBedside();
  await tap('Add', 'Add Drug', 'Oxytocin', 'Drip');
  await choose('Drops a minute', '8');
  app.setClock('10:20');
  await restartToSheet();

  await tap(/^Save Oxytocin/);

  expect((await app.stored()).medications).toMatchObject([
    { kind: 'oxytocin', dropsPerMin: 8, givenAt: iso('10:00') },
  ]);
});

describe('a kept reading when the clock is corrected', () => {
  async function enterPulseAt(clock) {
    app = await atBedside([], { clock });
    await tap('Add', 'Add Pulse');
    await type({ Pulse: '124' });
    app.setClock('10:00');
  }

  /** After a reboot the clock may be out by another amount than before. */
  async function rebootToSheet() {
    const clock = JSON.parse(await app.services.settings.get('clock'));
    await app.services.settings.set('clock', JSON.stringify({ ...clock, period: 1 }));
    await restartToSheet();
  }

  it('moves with the clock that gave its time', async () => {
    await enterPulseAt('09:40:17');
    await restartToSheet();

    await app.correctTimeTo('13:00');

    expect(await screen.findByRole('button', { name: 'Time: 12:40' })).toBeVisible();
  });

  it('keeps a time from before the clock went wrong', async () => {
    await enterPulseAt('09:58:17');
    await rebootToSheet();

    await app.correctTimeTo('13:00');

    expect(await screen.findByRole('button', { name: 'Time: 09:58' })).toBeVisible();
  });

  it('keeps that time if she saved it before the correction', async () => {
    await enterPulseAt('09:40:17');
    await rebootToSheet();
    await tap(/^Save Pulse 124/);

    await app.correctTimeTo('13:00');

    expect((await app.stored()).observations).toMatchObject([{ takenAt: iso('09:40') }]);
  });

  it('keeps a time that she had picked', async () => {
    await enterPulseAt('10:00');
    await tap(/^Time/, 'Pick a time');
    await app.pick('09:15');
    await restartToSheet();

    await app.correctTimeTo('13:00');

    expect(await screen.findByRole('button', { name: 'Time: 09:15' })).toBeVisible();
  });
});

describe('a reading of a round when the app was ended', () => {
  async function keyHeartRate(tens, digit) {
    await choose('Fetal heart rate', tens);
    await choose('Last digit', digit);
  }

  async function restartToList() {
    await flush();
    await app.restart();
    await screen.findByRole('button', { name: 'New case' });
    await flush();
  }

  beforeEach(async () => {
    app = await atBedside();
    await tap('Round');
  });

  it('comes back and waits for her Save', async () => {
    await keyHeartRate('100', '4');

    await restartToSheet();

    expect(screen.getByRole('button', { name: 'Save FHR 104' })).toBeVisible();
    expect((await app.stored()).observations).toEqual([]);
  });

  it('is saved with the time at which she entered it, also after a second restart', async () => {
    await keyHeartRate('100', '4');
    app.setClock('10:20');
    await restartToSheet();
    app.setClock('10:40');
    await restartToSheet();

    await tap('Save FHR 104');

    expect((await app.stored()).observations).toMatchObject([{ takenAt: iso('10:00') }]);
  });

  it('keeps a time that she chose after the value', async () => {
    await keyHeartRate('100', '4');
    await tap(/^Time/);
    await choose('Time', '10 min ago');
    await restartToSheet();

    await tap('Save FHR 104');

    expect((await app.stored()).observations).toMatchObject([{ takenAt: iso('09:50') }]);
  });

  it('comes back in its own sheet if it was not the first', async () => {
    await keyHeartRate('140', '4');
    await tap('Skip');
    await type({ Pulse: '124' });

    await restartToSheet();

    expect(screen.getByRole('button', { name: /^Save Pulse 124/ })).toBeVisible();
  });

  it('does not come back once it has saved itself', async () => {
    await keyHeartRate('140', '4');

    await restartToList();

    expect(screen.queryByText(RESTORED)).toBeNull();
  });

  it('does not come back once she has left it with Undo', async () => {
    await keyHeartRate('140', '4');
    await tap('Skip');
    await type({ Pulse: '124' });
    await tap('Undo');

    await restartToList();

    expect(screen.queryByText(RESTORED)).toBeNull();
  });
});
