import type { Acknowledgement } from '../records/acknowledgement';
import type { Birth } from '../records/birth';
import type { Case } from '../records/case';
import type { DeliveryNotes } from '../records/deliveryNotes';
import type { Entity, RecordOf } from '../records/entities';
import { isOxytocinInjection, type Medication } from '../records/medication';
import type { Note } from '../records/note';
import type { Observation } from '../records/observation';
import type { Outcome } from '../records/outcome';
import { hasReferralDetails, type Referral } from '../records/referral';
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

/** Sorts one case's records into a labour. Undefined if the case itself is not among them. */
export function assembleLabour(records: { entity: string; record: object }[]): Labour | undefined {
  const all = <E extends Entity>(wanted: E) =>
    records.filter(({ entity }) => entity === wanted).map(({ record }) => record as RecordOf[E]);
  const [caseRecord] = all('case');
  return (
    caseRecord && {
      case: caseRecord,
      observations: all('observation'),
      medications: all('medication'),
      births: all('birth'),
      acknowledgements: all('acknowledgement'),
      notes: all('note'),
      referral: all('referral')[0],
      deliveryNotes: all('deliveryNotes')[0],
      outcome: all('outcome')[0],
    }
  );
}
