import { compact } from '../compact';
import { groupBy } from '../groupBy';
import { assessLabour, type Assessment } from '../labour/assessLabour';
import { careEndOf } from '../labour/closings';
import { entriesOf, isReadingOrDrug } from '../labour/entries';
import { injectionsOf } from '../labour/injections';
import { knownAttendantOf } from '../labour/knownAttendantOf';
import { babiesOf, type Labour } from '../labour/labour';
import { whereBorn } from '../labour/placeOfBirth';
import { responsibleAt } from '../labour/responsibility';
import { isMemberId } from '../records/birth';
import { MINUTE, minuteOf } from '../time';
import { dueChecksOf } from './dueChecks';
import type { CaseQuality, Occasion, Tally } from './figures';
import { acknowledgementOf, referralWaitsOf, urgentWarningsOf } from './responses';

/** An entry that was saved later than this after its time was copied from paper or memory. */
const BEDSIDE_WITHIN = 15 * MINUTE;

function bedsideEntriesOf(labour: Labour): Occasion[] {
  return entriesOf(labour)
    .filter(isReadingOrDrug)
    .map(({ at, record }) => ({
      midwifeId: record.recordedBy,
      wasDone: minuteOf(record.createdAt) - at <= BEDSIDE_WITHIN,
    }));
}

/** It follows the last baby. Undefined unless a member attended that birth here. */
function oxytocinOf(labour: Labour, { milestones }: Assessment): Occasion | undefined {
  const birth = babiesOf(labour).find(
    ({ birthAt }) => minuteOf(birthAt) === milestones.lastBirthAt,
  );
  if (!birth || whereBorn(birth, labour) !== 'here') {
    return undefined;
  }
  const attendant = knownAttendantOf(birth, labour);
  if (attendant === undefined || !isMemberId(attendant)) {
    return undefined;
  }
  const wasDone = injectionsOf(labour).some(
    ({ givenAt }) => Math.abs(minuteOf(givenAt) - minuteOf(birth.birthAt)) <= MINUTE,
  );
  return { midwifeId: attendant, wasDone };
}

function byMidwife(occasions: (Occasion | undefined)[]): Tally[] {
  return [...groupBy(compact(occasions), ({ midwifeId }) => midwifeId)].map(
    ([midwifeId, hers]) => ({
      midwifeId,
      done: hers.filter(({ wasDone }) => wasDone).length,
      outOf: hers.length,
      minutes: compact(hers.map(({ minutes }) => minutes)),
    }),
  );
}

/** How well she was watched, by each midwife. It is empty while her care goes on. */
export function qualityOf(labour: Labour): CaseQuality {
  const careEnd = careEndOf(labour);
  if (careEnd === undefined) {
    return {};
  }
  const endedAt = Date.parse(careEnd);
  const assessment = assessLabour(labour, endedAt);
  const urgent = urgentWarningsOf(labour, assessment, endedAt);
  const referral = referralWaitsOf(urgent, labour);
  const checks = dueChecksOf(labour, assessment, endedAt).map(({ at, isOnTime }) => ({
    midwifeId: responsibleAt(labour, at),
    wasDone: isOnTime,
  }));
  return {
    checksOnTime: byMidwife(checks),
    acknowledgement: byMidwife(urgent.map((warning) => acknowledgementOf(warning, labour))),
    referralDecision: byMidwife([referral?.decision]),
    referralDeparture: byMidwife([referral?.departure]),
    oxytocinInTime: byMidwife([oxytocinOf(labour, assessment)]),
    bedsideEntries: byMidwife(bedsideEntriesOf(labour)),
  };
}
