import { z } from 'zod';
import { acknowledgementFieldsSchema, type Acknowledgement } from './acknowledgement';
import { birthFieldsSchema, type Birth } from './birth';
import { caseFieldsSchema, caseMetadataSchema, type Case } from './case';
import type { Fields } from './changes';
import { deliveryNotesFieldsSchema, type DeliveryNotes } from './deliveryNotes';
import { handoverFieldsSchema, type Handover } from './handover';
import { medicationFieldsSchema, type Medication } from './medication';
import { entryMetadataSchema } from './metadata';
import { noteFieldsSchema, type Note } from './note';
import { observationFieldsSchema, type Observation } from './observation';
import { outcomeFieldsSchema, type Outcome } from './outcome';
import { referralFieldsSchema, type Referral } from './referral';
import { reopeningFieldsSchema, type Reopening } from './reopening';

export interface RecordOf {
  case: Case;
  observation: Observation;
  medication: Medication;
  birth: Birth;
  referral: Referral;
  deliveryNotes: DeliveryNotes;
  outcome: Outcome;
  reopening: Reopening;
  acknowledgement: Acknowledgement;
  note: Note;
  handover: Handover;
}

export type Entity = keyof RecordOf;
export type SyncedRecord = RecordOf[Entity];

/** A record with the name of its entity, which tells TypeScript its type. */
export type EntityRecord<Of extends Entity = Entity> = {
  [E in Of]: { entity: E; record: RecordOf[E] };
}[Of];

interface EntityRules {
  /** The name of its list in a pull. */
  list: string;
  /** The fields that a phone may write. */
  schema: z.ZodObject;
  /** Those fields and the server's metadata. */
  recordSchema: z.ZodObject;
  /** What happens when two phones write the same record at once. */
  merge: 'newest_field_wins' | 'user_chooses' | 'user_chooses_field' | 'first_wins' | 'append_only';
  /** A case has at most one, under the case's own id. */
  onePerCase: boolean;
}

function schemas<Schema extends z.ZodObject>(
  schema: Schema,
  metadata: z.ZodObject = entryMetadataSchema,
) {
  const recordSchema: z.ZodObject = z.object({ ...schema.shape, ...metadata.shape });
  return { schema, recordSchema };
}

export const ENTITIES = {
  case: {
    list: 'cases',
    ...schemas(caseFieldsSchema, caseMetadataSchema),
    merge: 'newest_field_wins',
    onePerCase: true,
  },
  observation: {
    list: 'observations',
    ...schemas(observationFieldsSchema),
    merge: 'user_chooses',
    onePerCase: false,
  },
  medication: {
    list: 'medications',
    ...schemas(medicationFieldsSchema),
    merge: 'user_chooses',
    onePerCase: false,
  },
  birth: {
    list: 'births',
    ...schemas(birthFieldsSchema),
    merge: 'user_chooses_field',
    onePerCase: false,
  },
  referral: {
    list: 'referrals',
    ...schemas(referralFieldsSchema),
    merge: 'newest_field_wins',
    onePerCase: true,
  },
  deliveryNotes: {
    list: 'deliveryNotes',
    ...schemas(deliveryNotesFieldsSchema),
    merge: 'newest_field_wins',
    onePerCase: true,
  },
  outcome: {
    list: 'outcomes',
    ...schemas(outcomeFieldsSchema),
    merge: 'first_wins',
    onePerCase: true,
  },
  reopening: {
    list: 'reopenings',
    ...schemas(reopeningFieldsSchema),
    merge: 'append_only',
    onePerCase: false,
  },
  acknowledgement: {
    list: 'acknowledgements',
    ...schemas(acknowledgementFieldsSchema),
    merge: 'append_only',
    onePerCase: false,
  },
  note: {
    list: 'notes',
    ...schemas(noteFieldsSchema),
    merge: 'append_only',
    onePerCase: false,
  },
  handover: {
    list: 'handovers',
    ...schemas(handoverFieldsSchema),
    merge: 'append_only',
    onePerCase: false,
  },
} as const satisfies Record<Entity, EntityRules>;

export const ENTITY_NAMES = Object.keys(ENTITIES) as Entity[];

export function isEntity(name: string): name is Entity {
  return Object.hasOwn(ENTITIES, name);
}

/** What a phone gives to create a record. */
export type NewFields<E extends Entity> = z.input<(typeof ENTITIES)[E]['schema']>;

export function caseIdOf(record: { id: string; caseId?: string }): string {
  return record.caseId ?? record.id;
}

/** Every field that a phone may write, with undefined for one that the record lacks. */
export function editableFieldsOf(entity: Entity, record: object): Fields {
  const fields: Fields = { ...record };
  return Object.fromEntries(
    Object.keys(ENTITIES[entity].schema.shape).map((name) => [name, fields[name]]),
  );
}

/** A closed case is read-only, except for its referral, reopening, acknowledgements, handovers and new notes. */
export function isAllowedAfterClosing(entity: Entity, isNew: boolean): boolean {
  return (
    ['referral', 'reopening', 'acknowledgement', 'handover'].includes(entity) ||
    (entity === 'note' && isNew)
  );
}
