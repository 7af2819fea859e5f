import {
  applyChanges,
  ENTITIES,
  givenFields,
  isSameValue,
  SIGNS_OF_LIFE,
  type Entity,
  type Fields,
} from '@lahira/domain';

const DEATH_DETAILS = ['diedAt', 'deathCause'];
const DIAGNOSIS = ['icdCode', 'icdTitle', 'diagnosisText'];

/** The changes that would replace a value in `theirs` which is not in `seen`. */
export function clashingFields(
  entity: Entity,
  changes: Fields,
  seen: Fields,
  theirs: object,
): string[] {
  const seenValues = givenFields(entity, seen);
  const herValues = givenFields(entity, applyChanges(seen, changes));
  const theirValues = givenFields(entity, theirs);
  const clashes = (name: string) =>
    name in theirValues &&
    !isSameValue(theirValues[name], seenValues[name]) &&
    !isSameValue(theirValues[name], herValues[name]);

  const names = Object.keys(changes).filter(clashes);
  if (entity === 'outcome') {
    // Or a living mother would get a time of death, and a closing two diagnoses.
    const death = names.includes('motherCondition') ? DEATH_DETAILS : [];
    const diagnosis = DIAGNOSIS.some(clashes) ? DIAGNOSIS : [];
    return Object.keys(changes).filter((name) => [...names, ...death, ...diagnosis].includes(name));
  }
  // These go together, or the merge would make a stillbirth with an Apgar score.
  const signsOfLife = ['liveBirth', ...SIGNS_OF_LIFE];
  if (
    signsOfLife.some((name) => name in changes) &&
    'liveBirth' in herValues &&
    clashes('liveBirth')
  ) {
    return [...new Set([...names, ...signsOfLife])];
  }
  return names;
}

/** The fields on which she must choose. `seen` is the record as she knew it. */
export function disputedFields(
  entity: Entity,
  changes: Fields,
  seen: Fields,
  stored: Fields,
): string[] {
  const everything = Object.keys(changes);
  const hasUnseenChanges = !isSameValue(givenFields(entity, seen), givenFields(entity, stored));
  switch (ENTITIES[entity].merge) {
    case 'user_chooses':
      // Both deleted it, and she only adds which copy was to stay.
      if (stored.deleted && isSameValue(everything, ['duplicateOf'])) {
        return [];
      }
      return hasUnseenChanges ? everything : [];
    case 'user_chooses_field':
      if (applyChanges(stored, changes).deleted) {
        return hasUnseenChanges ? everything : [];
      }
      return clashingFields(entity, changes, seen, stored);
    default:
      return [];
  }
}
