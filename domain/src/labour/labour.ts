import type { User } from '../contract/facility';
import type { ObservationType } from '../observations/observationTypes';
import type { Acknowledgement } from '../records/acknowledgement';
import type { Birth } from '../records/birth';
import type { Case } from '../records/case';
import type { DeliveryNotes } from '../records/deliveryNotes';
import type { Handover } from '../records/handover';
import type { Medication } from '../records/medication';
import type { Note } from '../records/note';
import type { Observation } from '../records/observation';
import type { Outcome } from '../records/outcome';
import type { Referral } from '../records/referral';
import type { Reopening } from '../records/reopening';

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
  /** Set only while the case is closed. */
  outcome?: Outcome;
  /** The closing that was taken back. Set only while the case is reopened. */
  reopenedOutcome?: Outcome;
  reopenings: Reopening[];
  handovers: Handover[];
  unknownRecords: UnknownRecord[];
}

export function withoutDeleted<Entry extends { deleted: boolean }>(entries: Entry[]): Entry[] {
  return entries.filter((entry) => !entry.deleted);
}

/** The first-born first. */
export function babiesOf({ births }: Labour): Birth[] {
  return withoutDeleted(births).sort((a, b) => a.fetus - b.fetus);
}

/** How the mother gave birth. Where twins differ, a caesarean comes first, then an assisted birth. */
export function deliveryModeOf(labour: Labour): Birth['mode'] {
  const modes = babiesOf(labour).map(({ mode }) => mode);
  const gravestFirst = ['caesarean', 'assisted_vaginal', 'spontaneous_vaginal'] as const;
  return gravestFirst.find((mode) => modes.includes(mode));
}

/** The highest baby's number among the births and readings, and at least 1. */
export function fetusesOnRecord({
  births,
  observations,
}: Pick<Labour, 'births' | 'observations'>): number {
  return Math.max(1, ...withoutDeleted([...births, ...observations]).map(({ fetus = 1 }) => fetus));
}

/** One above every entry of the case that this phone holds, so the order depends on no clock. */
export function nextEntryNumber({ observations, medications }: Labour): number {
  const numbers = [...observations, ...medications].map(({ entryNumber = 0 }) => entryNumber);
  return Math.max(0, ...numbers) + 1;
}

/** Nothing has been measured, given or born. */
export function isEmptyLabour({ observations, medications, births }: Labour): boolean {
  return [...observations, ...medications, ...births].every((entry) => entry.deleted);
}

/** Who may delete a case. It must also be empty. */
export function mayDeleteCase(user: Pick<User, 'id' | 'role'>, { createdBy }: Case): boolean {
  return user.role === 'coordinator' || user.id === createdBy;
}
