import {
  caseIdOf,
  earlierAnswersSchema,
  ENTITIES,
  idSchema,
  instantSchema,
  isEntity,
  type EntityRecord,
  type HeldCopy,
} from '@lahira/domain';
import { z } from 'zod';

/** A phone's copy of a record, once it has been checked. */
export type RecordCopy = EntityRecord & { caseId: string; heldAt: string };

const metadataSchema = z.object({
  id: idSchema,
  version: z.int32().min(1),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  updatedBy: idSchema.optional(),
  earlierAnswers: earlierAnswersSchema.optional(),
});
const caseMetadataSchema = metadataSchema.extend({ createdBy: idSchema });
const entryMetadataSchema = metadataSchema.extend({
  recordedBy: idSchema,
  late: z.boolean().optional(),
});

/** Undefined unless it is a valid record of this facility. What the server derives is left out. */
export function readRecordCopy(
  { entity, record: sent, heldAt }: HeldCopy,
  facilityId: string,
): RecordCopy | undefined {
  if (!isEntity(entity) || (entity === 'case' && sent.facilityId !== facilityId)) {
    return undefined;
  }
  const fields = ENTITIES[entity].schema.safeParse(sent).data;
  const metadata = (entity === 'case' ? caseMetadataSchema : entryMetadataSchema).safeParse(
    sent,
  ).data;
  if (!fields || !metadata) {
    return undefined;
  }
  const record = {
    ...fields,
    ...metadata,
    ...(entity === 'case' ? { facilityId, status: 'active' } : {}),
  };
  const caseId = caseIdOf(record);
  if (ENTITIES[entity].onePerCase && record.id !== caseId) {
    return undefined;
  }
  return { entity, record, caseId, heldAt } as RecordCopy;
}

export function creatorOf({ entity, record }: EntityRecord): string {
  return entity === 'case' ? record.createdBy : record.recordedBy;
}
