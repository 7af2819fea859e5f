import type { ObservationType } from '../observations/observationTypes';
import type { Acknowledgement } from '../records/acknowledgement';
import type { Birth } from '../records/birth';
import type { Case } from '../records/case';
import type { DeliveryNotes } from '../records/deliveryNotes';
import { isOxytocinInjection, type Medication } from '../records/medication';
import type { Note } from '../records/note';
import type { Observation } from '../records/observation';
import type { Outcome } from '../records/outcome';
import { hasReferralDetails, type Referral } from '../records/referral';
import type { User } from '../contract/facility';

/** A record from a newer release, which this one cannot show in full. */
export interface UnknownRecord {
  id: string;
  entity: string;
  /** Set for an observation of a known type whose value cannot be read. */
  reading?: { type: ObservationType; fetus: number; at: number };
}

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
  unknownRecords: UnknownRecord[];
}

export function withoutDeleted<Entry extends { deleted: boolean }>(entries: Entry[]): Entry[] {
  return entries.filter((entry) => !entry.deleted);
}

/** The first-born first. */
export function babiesOf({ births }: Labour): Birth[] {
  return withoutDeleted(births).sort((a, b) => a.fetus - b.fetus);
}

/** The oxytocin injections, the earliest first. */
export function injectionsOf({ medications }: Labour): Medication[] {
  return withoutDeleted(medications)
    .filter(isOxytocinInjection)
    .sort((a, b) => Date.parse(a.givenAt) - Date.parse(b.givenAt));
}

/** Nothing has been measured, given or born. */
export function isEmptyLabour({ observations, medications, births }: Labour): boolean {
  return [...observations, ...medications, ...births].every((entry) => entry.deleted);
}

/** Who may delete a case. It must also be empty. */
export function mayDeleteCase(user: Pick<User, 'id' | 'role'>, { createdBy }: Case): boolean {
  return user.role === 'coordinator' || user.id === createdBy;
}

export function isReferred({ outcome, referral }: Labour): boolean {
  return outcome?.mode === 'referred_out' || hasReferralDetails(referral);
}
