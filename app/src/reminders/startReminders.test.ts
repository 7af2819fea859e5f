import { MINUTE, series } from '@lahira/domain';
import {
  at,
  birth,
  bp,
  CASE_ID,
  caseAdmitted,
  changed,
  everythingAt,
  placenta,
  sign,
} from '@lahira/domain/test/labours';
import { createStore } from 'zustand/vanilla';
import { withTrueTime } from '@clock/withTrueTime';
import { markOffDuty, markOnDuty } from '@db/offDuty';
import { shareLabourReads } from '@db/shareLabourReads';
import { createErrorLog } from '@errors/createErrorLog';
import { ringOfId } from '@services/phoneRings';
import { fakeServices } from '../../test/fakeServices';
import { nativePhone } from '../../test/nativePhone';
import { emptyDatabase, pullInto, SARI } from '../../test/oldSqlite';
import { LONGEST_CALL } from './changeAlarms';
import { startReminders } from './startReminders';

const hang = () => new Promise(() => {});
const onFailure = jest.fn();
let db;
let labourOf;
let phone;

/** At 11:00 her heart rate is overdue, and her temperature and blood pressure are still to come. */
function start(openSheet?) {
  const device = { ...fakeServices('', () => Date.now()), reminders: phone.reminders };
  const services = withTrueTime(device, createErrorLog(device));
  const settings = createStore(() => ({
    facilityIds: [SARI.facilityId],
    language: 'en',
    onFailure,
    ...openSheet,
  }));
  return startReminders(services, { db, labourOf }, SARI.facilityId, settings, () => [SARI.id]);
}

async function started(openSheet?) {
  const reminders = start(openSheet);
  await jest.advanceTimersByTimeAsync(0);
  return reminders;
}

const pendingTypes = () =>
  [...new Set([...phone.pending.keys()].map((id) => id.split(':')[1]))].sort();
const failOnce = (method) =>
  jest.spyOn(phone.notifee, method).mockRejectedValueOnce(new Error('failed'));

beforeEach(async () => {
  ({ db, labourOf } = shareLabourReads(await emptyDatabase()));
  await pullInto(db, [caseAdmitted('08:00'), ...everythingAt('10:00')]);
  phone = nativePhone();
  onFailure.mockClear();
  jest.useFakeTimers({ now: at('11:00') });
});
afterEach(() => jest.useRealTimers());

describe('with notifications refused on Android 13', () => {
  it('reports no failure for an overdue reading', async () => {
    phone.allowsNotifications = false;

    await started();

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('rings for that reading once she allows them', async () => {
    phone.allowsNotifications = false;
    const reminders = await started();

    phone.allowsNotifications = true;
    await reminders.plan();

    expect(phone.rung).toMatchObject([{ title: 'An observation is overdue' }]);
  });
});

describe('when the phone rejects one reminder', () => {
  let reminders;
  beforeEach(async () => {
    failOnce('displayNotification');
    reminders = await started();
  });

  it('sets the others', () => {
    expect(pendingTypes()).toEqual(['bp', 'temp']);
  });

  it('says that the plan failed', () => {
    expect(reminders.status.getState().hasFailed).toBe(true);
  });

  it('rings it at the next plan', async () => {
    await reminders.plan();

    expect(phone.rung).toHaveLength(1);
  });

  it('cancels the others at sign-out', async () => {
    await reminders.stop();

    expect(pendingTypes()).toEqual([]);
  });
});

it('cancels later what the phone failed to cancel', async () => {
  const reminders = await started();
  failOnce('getTriggerNotificationIds');
  await reminders.stop();

  await reminders.stop();

  expect(pendingTypes()).toEqual([]);
});

it('lets her sign out behind a call that never answers', async () => {
  jest.spyOn(phone.notifee, 'createTriggerNotification').mockImplementationOnce(hang);
  const reminders = await started();

  const stopped = reminders.stop();
  await jest.advanceTimersByTimeAsync(LONGEST_CALL);
  await stopped;

  expect(pendingTypes()).toEqual([]);
});

it('sets the alarms when the permissions cannot be read', async () => {
  failOnce('getNotificationSettings');

  await started();

  expect(pendingTypes()).toEqual(['bp', 'fhr', 'temp']);
});

it('keeps 30 overdue cases and their repeats within the 64 notifications of iOS', async () => {
  phone = nativePhone('ios');
  await pullInto(
    db,
    series(30).map(() => changed(caseAdmitted('08:00'), { id: crypto.randomUUID() })),
  );
  const reminders = await started();

  await jest.advanceTimersByTimeAsync(1000);
  await reminders.plan();

  expect(phone.rung).toHaveLength(31);
  expect(phone.pending.size).toBeLessThanOrEqual(64);
});

describe.each([
  ['a sheet', { isEntering: true }, 2],
  ['the copying of paper notes', { isEntering: true, copiedCaseId: CASE_ID }, 15],
])('with %s left open', (_, openSheet, quietMinutes) => {
  const heartRateRingsAt = () =>
    [...phone.pending.keys()].map(ringOfId).find(({ type }) => type === 'fhr').firstAt;
  let reminders;

  beforeEach(async () => {
    reminders = await started(openSheet);
    await jest.advanceTimersByTimeAsync(MINUTE);
  });

  it('does not put an overdue reminder off again at each sync', async () => {
    await reminders.plan([CASE_ID]);

    expect(heartRateRingsAt()).toBe(at('11:00') + quietMinutes * MINUTE);
  });

  it('puts it off again when she saves', async () => {
    await reminders.planAfterSave(CASE_ID);

    expect(heartRateRingsAt()).toBe(at('11:01') + quietMinutes * MINUTE);
  });
});

describe('a missed check that stops being due', () => {
  const waitUntil = (clock) => jest.advanceTimersByTimeAsync(at(clock) - Date.now());
  const firstRingTimes = () =>
    [...phone.pending.keys()]
      .map(ringOfId)
      .filter(({ index }) => index === 0)
      .map(({ firstAt }) => firstAt);

  it('is followed by a reminder for the first postnatal check, set in advance', async () => {
    await pullInto(db, [birth('10:10'), placenta('10:20')]);

    await started();

    expect(firstRingTimes()).toContain(at('13:15'));
  });

  it('is followed by a reminder for the routine blood pressure, after a danger sign', async () => {
    await pullInto(db, [bp('10:10', 120, 80), sign('10:10', 'breathless')]);

    await started();

    expect(firstRingTimes()).toContain(at('14:15'));
  });

  it('leaves one reminder for the next check when she plans again before it', async () => {
    await pullInto(db, [birth('10:10'), placenta('10:20')]);
    const reminders = await started();

    await waitUntil('13:00');
    await reminders.plan();

    expect(firstRingTimes().filter((time) => time < at('14:00'))).toEqual([at('13:15')]);
  });

  it('is followed by a reminder for each later postnatal check, though none is made', async () => {
    await pullInto(db, [birth('10:10'), placenta('10:20')]);
    const reminders = await started();

    await waitUntil('15:00');
    await reminders.plan();

    expect(firstRingTimes()).toEqual(expect.arrayContaining([at('18:15'), at('22:15')]));
  });

  it('does not let the next check ring again after a restart', async () => {
    await pullInto(db, [birth('10:10'), placenta('10:20')]);
    await started();
    await waitUntil('13:20');
    const ringNow = jest.spyOn(phone.notifee, 'displayNotification');

    await started();

    expect(ringNow).not.toHaveBeenCalled();
  });

  it('does not ring when she comes on duty afterwards', async () => {
    await pullInto(db, [
      changed(caseAdmitted('08:00'), { createdBy: 'dewi' }),
      birth('10:10'),
      placenta('10:20'),
    ]);
    await db.batch([markOffDuty(SARI.id)]);
    const reminders = await started();

    await waitUntil('13:00');
    await db.batch([markOnDuty(SARI.id)]);
    await reminders.plan();

    expect(phone.rung).toEqual([]);
  });
});
