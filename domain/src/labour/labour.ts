import type { Acknowledgement } from '../records/acknowledgement';
import type { Birth } from '../records/birth';
import type { Case } from '../records/case';
import type { DeliveryNotes } from '../records/deliveryNotes';
import type { Medication } from '../records/medication';
import type { Note } from '../records/note';
import type { Observation } from '../records/observation';
import type { Outcome } from '../records/outcome';
import type { Referral } from '../records/referral';
import type { User } from '../contract/facility';

/** A case with all of its records, deleted ones included, in any order. */
export interface Labour {
  case: Case;
  observations: Observation[];
  medications: Medication[];
  births: Birth[];
  acknowledgements: Acknowledgement[];
  notes: Note[];
  referral?: Referral;
  deliveryNotes?: DeliveryNotes;
  outcome?: Outcome;
}

export function withoutDeleted<Entry extends { deleted: boolean }>(entries: Entry[]): Entry[] {
  return entries.filter((entry) => !entry.deleted);
}

/** Nothing has been measured, given or born. */
export function isEmptyLabour({ observations, medications, births }: Labour): boolean {
  return [...observations, ...medications, ...births].every((entry) => entry.deleted);
}

/** Who may delete a case. It must also be empty. */
export function mayDeleteCase(user: Pick<User, 'id' | 'role'>, { createdBy }: Case): boolean {
  return user.role === 'coordinator' || user.id === createdBy;
}
