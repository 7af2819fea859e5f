import type { User } from '../contract/facility';
import { earliest } from '../earliest';
import type { ObservationType } from '../observations/observationTypes';
import type { Acknowledgement } from '../records/acknowledgement';
import type { BabyCareField, Birth } from '../records/birth';
import { twinNumberOf, type Case } from '../records/case';
import type { DeliveryNotes } from '../records/deliveryNotes';
import { drugNamed, drugOf, type Drug } from '../records/drugNames';
import { isDripDose } from '../records/drugRoutes';
import type { Handover } from '../records/handover';
import { isOxytocinInjection, type Medication } from '../records/medication';
import type { Note } from '../records/note';
import type { Observation } from '../records/observation';
import type { Outcome } from '../records/outcome';
import type { Referral } from '../records/referral';
import type { Reopening } from '../records/reopening';
import { MINUTE, minuteOf } from '../time';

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

/** The birth may be stamped this long after the injection that followed it. */
const LATE_BIRTH_STAMP = 15 * MINUTE;

/** The oxytocin given for the third stage, also where it was typed as a drug. The earliest first. */
export function injectionsOf(
  labour: Labour,
  babies: Pick<Birth, 'birthAt'>[] = babiesOf(labour),
): Medication[] {
  const birthAt = earliest(babies.map((baby) => minuteOf(baby.birthAt)));
  const isTypedAsDrug = ({ kind, name, givenAt }: Medication) =>
    kind === 'other' &&
    drugNamed(name) === 'oxytocin' &&
    birthAt !== undefined &&
    minuteOf(givenAt) >= birthAt - LATE_BIRTH_STAMP;
  return withoutDeleted(labour.medications)
    .filter((medication) => isOxytocinInjection(medication) || isTypedAsDrug(medication))
    .filter(({ dose }) => !isDripDose(dose))
    .sort((a, b) => Date.parse(a.givenAt) - Date.parse(b.givenAt));
}

const DRUG_OF_CARE: Partial<Record<BabyCareField, Drug>> = {
  vitaminKAt: 'vitamin_k1',
  eyeOintmentAt: 'eye_ointment',
  hepatitisBAt: 'hb0',
};

/** When the baby had this care. A drug's entry names no baby, so it counts only for a single one. */
export function careTimeOf(
  care: BabyCareField,
  birth: Pick<Birth, BabyCareField | 'fetus' | 'birthAt'>,
  labour: Labour,
): string | undefined {
  const drug = DRUG_OF_CARE[care];
  if (birth[care] !== undefined || !drug || twinNumberOf(labour.case, birth.fetus) !== undefined) {
    return birth[care];
  }
  return withoutDeleted(labour.medications)
    .filter((given) => drugOf(given) === drug && minuteOf(given.givenAt) >= minuteOf(birth.birthAt))
    .map(({ givenAt }) => givenAt)
    .sort()[0];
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
