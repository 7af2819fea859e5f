import type { Birth } from '../records/birth';
import type { Note } from '../records/note';
import { MINUTE, minuteOf } from '../time';
import { LIMITS } from '../warnings/limits';
import { babiesOf, withoutDeleted, type Labour } from './labour';

/** With her hands full, she may record the action this long after the birth. */
const RECORDED_WITHIN = 30 * MINUTE;

const SIGNS_FOR_VENTILATING_MOTHER = ['fit', 'unconscious', 'breathless'];
const SIGNS_FOR_VENTILATING_BABY = ['not_breathing', 'hard_breathing', 'blue', 'floppy', 'fit'];

function mayHaveNeededVentilation(baby: Birth, at: number, { observations }: Labour): boolean {
  const hasLowScore = baby.apgar5 !== undefined && baby.apgar5 < LIMITS.apgar.below;
  const hasSign = withoutDeleted(observations)
    .filter(({ type, fetus = 1 }) => type === 'baby_check' && fetus === baby.fetus)
    .filter(({ takenAt }) => minuteOf(takenAt) <= at + RECORDED_WITHIN)
    .some(({ code = '' }) => SIGNS_FOR_VENTILATING_BABY.includes(code));
  return hasLowScore || hasSign;
}

function wasJustBorn({ birthAt }: Birth, at: number): boolean {
  const age = at - minuteOf(birthAt);
  return age >= 0 && age <= RECORDED_WITHIN;
}

/** For an action that names nobody: the baby, if nobody else could have been ventilated then. */
function babyVentilatedAt(at: number, labour: Labour): Birth | undefined {
  const mayBeMother = withoutDeleted(labour.observations).some(
    ({ type, code = '', takenAt }) =>
      type === 'sign' && SIGNS_FOR_VENTILATING_MOTHER.includes(code) && minuteOf(takenAt) <= at,
  );
  const justBorn = babiesOf(labour).filter((baby) => wasJustBorn(baby, at));
  const mayBeOlderTwin = babiesOf(labour)
    .filter(({ birthAt, liveBirth }) => liveBirth && at - minuteOf(birthAt) > RECORDED_WITHIN)
    .some((baby) => mayHaveNeededVentilation(baby, at, labour));
  return !mayBeMother && !mayBeOlderTwin && justBorn.length === 1 ? justBorn[0] : undefined;
}

function wasForBabyAtBirth({ patient, notedAt }: Note, birth: Birth, labour: Labour): boolean {
  const at = minuteOf(notedAt);
  if (patient === undefined) {
    return babyVentilatedAt(at, labour)?.id === birth.id;
  }
  return patient === birth.fetus && at - minuteOf(birth.birthAt) <= RECORDED_WITHIN;
}

/** The steps ticked for this baby, and ventilation that was recorded as an action. */
export function resuscitationOf(birth: Birth, labour: Labour): NonNullable<Birth['resuscitation']> {
  const ticked = birth.resuscitation ?? [];
  const hasAction = withoutDeleted(labour.notes).some(
    (note) => note.action === 'ventilation' && wasForBabyAtBirth(note, birth, labour),
  );
  return hasAction && !ticked.includes('ventilated') ? [...ticked, 'ventilated'] : ticked;
}
