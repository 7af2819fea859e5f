import { localClock, series } from '@lahira/domain';
import {
  assessed,
  at,
  birth,
  CASE_ID,
  contraction,
  everythingAt,
  fhr,
  labourWith,
  pulse,
} from '@lahira/domain/test/labours';
import { withTrueTime } from '@clock/withTrueTime';
import { createErrorLog } from '@errors/createErrorLog';
import { ringTimesOf } from '@services/ringTimesOf';
import { FakeReminders } from '../../test/fakeReminders';
import { fakeServices } from '../../test/fakeServices';
import { emptyDatabase } from '../../test/oldSqlite';
import { createReminderManager } from './createReminderManager';

const TEXTS = { overdue: { title: 'overdue' }, urgent: { title: 'urgent' } };
const upToDate = everythingAt('10:00');
let db;
let reminders;
let manager;
let appClock;
let now;

function startApp() {
  reminders = new FakeReminders();
  const device = { ...fakeServices('', () => now), reminders };
  const services = withTrueTime(device, createErrorLog(device));
  appClock = services.clock;
  manager = createReminderManager(services, db);
}

function planAt(clock, entries, options?) {
  now = at(clock);
  return manager.update([{ caseId: CASE_ID, ...assessed(labourWith(...entries), clock) }], {
    texts: TEXTS,
    ...options,
  });
}

const described = (list) =>
  list
    .sort((a, b) => a.fireAt - b.fireAt)
    .map(({ type, fireAt }) => `${type} ${localClock(fireAt, 'Asia/Jakarta')}`);
const ringsUntil = (clock) => described(reminders.ringUntil(at(clock)));

beforeEach(async () => {
  now = at('10:00');
  db = await emptyDatabase();
  startApp();
});

it('rings 5 minutes after each due time, once for those that fall due together', async () => {
  await planAt('10:00', upToDate);

  expect(ringsUntil('23:00')).toEqual(['fhr 10:35', 'temp 12:05', 'bp 14:05']);
});

it('rings once for a round whose readings were a minute or two apart', async () => {
  await planAt('10:03', [...upToDate, contraction('10:01', 3, 40), pulse('10:03', 80)]);

  expect(ringsUntil('11:00')).toEqual(['fhr 10:35']);
});

it('still rings for the rest of a round when only its first reading was taken', async () => {
  await planAt('10:00', upToDate);

  await planAt('10:30', [...upToDate, fhr('10:30', 140)]);

  expect(ringsUntil('11:30')).toEqual(['contraction 10:35', 'fhr 11:05']);
});

it('rings now for one that is already past', async () => {
  await planAt('11:00', upToDate);

  expect(ringsUntil('11:00')).toEqual(['fhr 11:00']);
});

it('does not ring it a second time, even after a restart', async () => {
  await planAt('11:00', upToDate);
  startApp();

  await planAt('11:01', upToDate);

  expect(ringsUntil('12:00')).toEqual([]);
});

describe('when the reading that answered a reminder is undone', () => {
  beforeEach(async () => {
    await planAt('10:00', upToDate);
    ringsUntil('10:35');
    await planAt('10:36', [...upToDate, fhr('10:36', 140)]);
    await planAt('10:37', upToDate);
  });

  it('does not ring it again', () => {
    expect(ringsUntil('12:00')).toEqual([]);
  });

  it('still rings for the next reading', async () => {
    await planAt('10:38', [...upToDate, fhr('10:38', 140)]);
    expect(ringsUntil('12:00')).toEqual(['fhr 11:13']);
  });
});

it('sets pending ones again after a restart, since a force-stop drops them', async () => {
  await planAt('10:00', upToDate);
  startApp();

  await planAt('10:10', upToDate);

  expect(ringsUntil('11:00')).toEqual(['fhr 10:35']);
});

it('sets pending ones again when a permission is granted', async () => {
  await planAt('10:00', upToDate, { missingPermissions: ['exact_alarms'] });
  reminders.pending = [];

  await planAt('10:01', upToDate, { missingPermissions: [] });

  expect(ringsUntil('11:00')).toEqual(['fhr 10:35']);
});

it('does not set pending ones again when nothing has changed', async () => {
  await planAt('10:00', upToDate);
  reminders.pending = [];

  await planAt('10:01', upToDate);

  expect(reminders.pending).toEqual([]);
});

it('holds an overdue one back while she is entering readings', async () => {
  await planAt('11:00', upToDate, { isEntering: true });

  expect(ringsUntil('12:00')).toEqual(['fhr 11:02']);
});

it('keeps the case that she is copying quiet for 15 minutes after each save', async () => {
  await planAt('11:00', upToDate, { isEntering: true, copiedCaseId: CASE_ID });

  expect(ringsUntil('12:00')).toEqual(['fhr 11:15']);
});

it("still rings for one woman while she copies another's notes", async () => {
  await planAt('11:00', upToDate, { isEntering: true, copiedCaseId: 'another case' });

  expect(ringsUntil('12:00')).toEqual(['fhr 11:02']);
});

it('rings for a retained placenta on time while she copies', async () => {
  await planAt('10:25', [birth('10:00')], { isEntering: true, copiedCaseId: CASE_ID });

  expect(ringsUntil('10:35')).toEqual(['placenta_retained_urgent 10:31']);
});

it('rings for a warning that the clock alone opens', async () => {
  await planAt('10:00', [birth('10:00')]);

  expect(ringsUntil('11:00')).toEqual(['pulse 10:20', 'placenta_retained_urgent 10:31']);
});

it('sounds a retained placenta as urgent', async () => {
  await planAt('10:00', [birth('10:00')]);

  expect(described(reminders.pending.filter(({ isUrgent }) => isUrgent))).toEqual([
    'placenta_retained_urgent 10:31',
  ]);
});

describe('with 40 cases', () => {
  beforeEach(async () => {
    const assessment = assessed(labourWith(...upToDate), '10:00');
    await manager.update(
      series(40).map((number) => ({ caseId: String(number), ...assessment })),
      { texts: TEXTS },
    );
  });

  it('keeps within the 64 pending notifications that iOS allows', () => {
    const times = reminders.pending.flatMap((reminder) => ringTimesOf(reminder.fireAt, reminder));
    expect(times.length).toBeLessThanOrEqual(64);
  });

  it('still repeats some of them', () => {
    expect(reminders.pending.filter(({ repeats }) => repeats)).toHaveLength(6);
  });

  it("keeps every case's first reminder", () => {
    expect(ringsUntil('11:00')).toHaveLength(40);
  });
});

describe('on a phone whose clock turns out to be wrong', () => {
  it("sets the alarm by the phone's clock", async () => {
    now = at('13:00');
    appClock.answer(at('10:00'));

    await planAt('13:00', upToDate);

    expect(ringsUntil('14:00')).toEqual(['fhr 13:35']);
  });

  it('rings at once for an alarm that the slow clock had not reached', async () => {
    await planAt('10:00', upToDate);
    appClock.answer(at('12:00'));

    await planAt('10:00', upToDate);

    expect(ringsUntil('10:00')).toEqual(['fhr 10:00']);
  });
});

describe('a retained placenta that rang at 10:31', () => {
  const placentaRings = (clock) => ringsUntil(clock).filter((ring) => ring.startsWith('placenta'));

  beforeEach(async () => {
    await planAt('10:00', [birth('10:00')]);
    ringsUntil('10:31');
  });

  it.each(['09:55', '10:05'])('does not ring again when the birth is moved to %s', async (time) => {
    await planAt('10:40', [birth(time)]);

    expect(placentaRings('11:00')).toEqual([]);
  });

  it('rings again once it is reached after a later birth', async () => {
    await planAt('10:40', [birth('10:20')]);

    expect(placentaRings('11:00')).toEqual(['placenta_retained_urgent 10:51']);
  });

  it('rings again for a real birth, also a long past one, if the first was a slip', async () => {
    await planAt('10:35', []);
    await planAt('12:00', [birth('11:00')]);

    expect(placentaRings('12:00')).toEqual(['placenta_retained_urgent 12:00']);
  });
});
