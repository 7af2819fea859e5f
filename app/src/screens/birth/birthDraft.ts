import { birthId, type BirthFields, type Labour } from '@lahira/domain';
import type { Draft } from '@db/saveDrafts';

/** Each baby has one record for good, so a birth that was taken back is restored, not made anew. */
export function birthDraft(labour: Labour, fetus: number, fields: Partial<BirthFields>): Draft {
  return {
    entity: 'birth',
    id: birthId(labour.case.id, fetus),
    before: labour.births.find((birth) => birth.fetus === fetus),
    fields: { ...fields, fetus, deleted: false },
  };
}
