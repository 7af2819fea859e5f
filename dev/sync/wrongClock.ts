import { assessLabour, localClock, toIso } from '@lahira/domain';
import { at } from '@lahira/domain/test/labours';
import { readMovedEntries } from '@db/movedTimes';
import { syncInTurn, twoPhones } from './twoPhones';

export const clockOf = (time) => localClock(new Date(time).getTime(), 'Asia/Jakarta');

/** Two phones whose clocks were measured at 08:00, when the woman was admitted. Time stands still. */
export function wardAtEight() {
  const clinic = twoPhones();
  const setTime = (clock) => Object.assign(clinic.api.clock, { stoppedAt: at(clock) });

  beforeEach(async () => {
    const { sari, dewi } = clinic;
    setTime('08:00');
    for (const phone of [sari, dewi]) {
      // The phones were set up at the real time, which they must forget.
      await phone.services.settings.remove('clock');
      await phone.reboot();
    }
    await syncInTurn(sari, dewi);
    clinic.caseId = (await sari.admit()).id;
    await syncInTurn(sari, dewi);
  });

  /** Saves a record with `timeField` set to the app's time. */
  const stamp = (phone, entity, timeField, fields = {}) =>
    phone.save(clinic.caseId, {
      entity,
      fields: { ...fields, [timeField]: toIso(phone.services.now()) },
    });

  async function seenByDewi(caseId = clinic.caseId) {
    await syncInTurn(clinic.sari, clinic.dewi);
    return clinic.dewi.labour(caseId);
  }

  return Object.assign(clinic, {
    setTime,
    stamp,
    seenByDewi,
    timesSeenByDewi: async () =>
      (await seenByDewi()).observations.map(({ takenAt }) => clockOf(takenAt)).sort(),
    dilate: (phone, valueNum) =>
      stamp(phone, 'observation', 'takenAt', { type: 'dilation', valueNum }),
    setDrip: (phone, dropsPerMin) =>
      stamp(phone, 'medication', 'givenAt', { kind: 'oxytocin', name: 'Oxytocin', dropsPerMin }),
    assessedOn: async (phone) =>
      assessLabour(await phone.labour(clinic.caseId), phone.services.now()),
    movedOn: (phone) => readMovedEntries(phone.session().db, phone.session().user.id),
  });
}
