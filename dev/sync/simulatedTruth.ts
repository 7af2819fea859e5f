import { givenFields, recordsOf } from '@lahira/domain';

const TRACKED_FIELDS = ['valueNum', 'liveBirth', 'weightGrams', 'lengthCm', 'riskFactors', 'mode'];

/** Each value of a record as one line of text, with a line for each tick. */
export function factsOf(entity, record) {
  if (!record || record.deleted) {
    return [];
  }
  return Object.entries(givenFields(entity, record))
    .filter(([name]) => TRACKED_FIELDS.includes(name))
    .flatMap(([name, value]) =>
      [value].flat().map((each) => `${entity} ${record.id} ${name} ${each}`),
    );
}

/** What really happened in a shift, noted apart from the app. */
export function createTruth() {
  return {
    /** Each fact that a midwife saved, with her phone and the case. */
    confirmed: [],
    /** The facts that a midwife had before her eyes, and replaced or deleted. */
    givenUp: new Set(),
    /** The true time of each reading, by its id, in the order of creation. */
    takenAt: new Map(),
  };
}

/** The facts on her chart, in a conflict, or on the card of a refused write. */
export function factsInFrontOfHer(labour) {
  return [
    ...recordsOf(labour).flatMap(({ entity, record }) => factsOf(entity, record)),
    ...labour.conflicts.flatMap(({ entity, theirs }) => factsOf(entity, theirs)),
    ...labour.deniedWrites.flatMap(({ write, copy }) => factsOf(write.entity, copy)),
  ];
}
