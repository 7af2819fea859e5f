import { compact } from '../compact';
import { fetusNumbers, type Case } from '../records/case';
import { answeredSince } from '../records/earlierAnswers';
import { minuteOf } from '../time';
import type { Reading } from './readings';

/** By the baby's number. One who was expected from the admission has none. */
export type FetusFoundTimes = Partial<Record<number, number>>;

function addedToAdmissionAt(fetus: number, caseRecord: Case): number | undefined {
  // Where two midwives each added the twin, only this field has the earlier one's time.
  if (fetus === 2 && caseRecord.twinsFoundAt !== undefined) {
    return minuteOf(caseRecord.twinsFoundAt);
  }
  return answeredSince(caseRecord, ({ fetusCount = 1 }) => fetusCount >= fetus);
}

/** An unexpected baby may be added long after she was heard, or after the one before her was born. */
export function fetusFoundTimesOf(
  caseRecord: Case,
  readings: Reading[],
  birthTimes: number[],
): FetusFoundTimes {
  const foundTimes: FetusFoundTimes = {};
  for (const fetus of fetusNumbers(caseRecord)) {
    const addedAt = addedToAdmissionAt(fetus, caseRecord);
    if (addedAt !== undefined) {
      const heard = readings.find((reading) => reading.type === 'fhr' && reading.fetus === fetus);
      const previousBirthAt = birthTimes[fetus - 2];
      const foundAt = Math.min(...compact([addedAt, heard?.at, previousBirthAt]));
      foundTimes[fetus] = Math.max(minuteOf(caseRecord.admittedAt), foundAt);
    }
  }
  return foundTimes;
}
