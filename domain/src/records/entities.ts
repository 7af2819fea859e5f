import type { z } from 'zod';
import { acknowledgementFieldsSchema, type Acknowledgement } from './acknowledgement';
import { birthFieldsSchema, type Birth } from './birth';
import { caseFieldsSchema, type Case } from './case';
import type { Fields } from './changes';
import { deliveryNotesFieldsSchema, type DeliveryNotes } from './deliveryNotes';
import { medicationFieldsSchema, type Medication } from './medication';
import { noteFieldsSchema, type Note } from './note';
import { observationFieldsSchema, type Observation } from './observation';
import { outcomeFieldsSchema, type Outcome } from './outcome';
import { referralFieldsSchema, type Referral } from './referral';

export interface RecordOf {
  case: Case;
  observation: Observation;
  medication: Medication;
  birth: Birth;
  referral: Referral;
  deliveryNotes: DeliveryNotes;
  outcome: Outcome;
  acknowledgement: Acknowledgement;
  note: Note;
}

export type Entity = keyof RecordOf;
export type SyncedRecord = RecordOf[Entity];

interface EntityRules {
  /** Its list in a pull. */
  list: string;
  schema: z.ZodObject;
  /** What happens when two phones write the same record at once. */
  merge: 'newest_field_wins' | 'user_chooses' | 'first_wins' | 'append_only';
  /** A case has at most one, under the case's own id. */
  onePerCase: boolean;
}

export const ENTITIES = {
  case: { list: 'cases', schema: caseFieldsSchema, merge: 'newest_field_wins', onePerCase: true },
  observation: {
    list: 'observations',
    schema: observationFieldsSchema,
    merge: 'user_chooses',
    onePerCase: false,
  },
  medication: {
    list: 'medications',
    schema: medicationFieldsSchema,
    merge: 'user_chooses',
    onePerCase: false,
  },
  birth: { list: 'births', schema: birthFieldsSchema, merge: 'user_chooses', onePerCase: false },
  referral: {
    list: 'referrals',
    schema: referralFieldsSchema,
    merge: 'newest_field_wins',
    onePerCase: true,
  },
  deliveryNotes: {
    list: 'deliveryNotes',
    schema: deliveryNotesFieldsSchema,
    merge: 'newest_field_wins',
    onePerCase: true,
  },
  outcome: {
    list: 'outcomes',
    schema: outcomeFieldsSchema,
    merge: 'first_wins',
    onePerCase: true,
  },
  acknowledgement: {
    list: 'acknowledgements',
    schema: acknowledgementFieldsSchema,
    merge: 'append_only',
    onePerCase: false,
  },
  note: { list: 'notes', schema: noteFieldsSchema, merge: 'append_only', onePerCase: false },
} as const satisfies Record<Entity, EntityRules>;

export const ENTITY_NAMES = Object.keys(ENTITIES) as Entity[];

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

/** A closed case is read-only, but for its referral and new notes. */
export function isAllowedAfterClosing(entity: Entity, isNew: boolean): boolean {
  return entity === 'referral' || (entity === 'note' && isNew);
}
