import { babiesOf, birthId, type BirthFields, type Labour } from '@lahira/domain';
import type { Draft } from '@db/saveDrafts';

/** Each baby has one record. After a deletion it starts afresh, under the same id. */
export function birthDraft(labour: Labour, fetus: number, fields: Partial<BirthFields>): Draft {
  return {
    entity: 'birth',
    id: birthId(labour.case.id, fetus),
    before: babiesOf(labour).find((birth) => birth.fetus === fetus),
    fields: { ...fields, fetus, deleted: false },
  };
}
