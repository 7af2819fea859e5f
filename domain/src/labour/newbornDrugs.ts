import type { BabyCareField, Birth } from '../records/birth';
import { twinNumberOf } from '../records/case';
import { drugOf, namesBabyDrug, type Drug } from '../records/drugNames';
import type { EntityRecord } from '../records/entities';
import type { Medication } from '../records/medication';
import { MOTHER, namesBaby } from '../records/patient';
import { minuteOf } from '../time';
import { babiesOf, withoutDeleted, type Labour } from './labour';

const DRUG_OF_CARE: Partial<Record<BabyCareField, Drug>> = {
  vitaminKAt: 'vitamin_k1',
  eyeOintmentAt: 'eye_ointment',
  hepatitisBAt: 'hb0',
};

type Life = Pick<Birth, 'liveBirth' | 'birthAt' | 'diedAt'>;

function wasAliveAt(time: number, { liveBirth, birthAt, diedAt }: Life): boolean {
  const hadDied = diedAt !== undefined && minuteOf(diedAt) < time;
  return liveBirth && minuteOf(birthAt) <= time && !hadDied;
}

/** The mother, and each baby who is born and alive. Without a time, it is as the record stands. */
export function possiblePatients(labour: Labour, time = Infinity): number[] {
  const alive = babiesOf(labour).filter((baby) => wasAliveAt(time, baby));
  return [MOTHER, ...alive.map(({ fetus }) => fetus)];
}

/** Whom a drug of this name is most likely for. Undefined where it may be either twin. */
export function likelyPatientOf(name: string, patients: number[]): number | undefined {
  const babies = patients.filter((patient) => patient !== MOTHER);
  if (babies.length === 0 || !namesBabyDrug(name)) {
    return MOTHER;
  }
  return babies.length === 1 ? babies[0] : undefined;
}

/** It names this baby, or names nobody and is a newborn's drug from while this baby was alive. */
export function mayBeForBaby(medication: Medication, baby: Life & Pick<Birth, 'fetus'>): boolean {
  if (medication.patient !== undefined) {
    return medication.patient === baby.fetus;
  }
  return wasAliveAt(minuteOf(medication.givenAt), baby) && namesBabyDrug(medication.name);
}

/** These are a baby's, and every other drug is the mother's. */
export function isNewbornDrug({ entity, record }: EntityRecord, labour: Labour): boolean {
  if (entity !== 'medication') {
    return false;
  }
  return namesBaby(record) || babiesOf(labour).some((baby) => mayBeForBaby(record, baby));
}

/** What the mother's rules go by: every drug that names no baby, deleted ones too. */
export function mothersDrugsOf({ medications }: Labour): Medication[] {
  return medications.filter((medication) => !namesBaby(medication));
}

/** A drug that names nobody counts only for a single baby. */
export function isForBaby(
  medication: Medication,
  baby: Life & Pick<Birth, 'fetus'>,
  labour: Labour,
): boolean {
  const isSingle = twinNumberOf(labour.case, baby.fetus) === undefined;
  return mayBeForBaby(medication, baby) && (namesBaby(medication) || isSingle);
}

/** When the baby had this care, by her own card or else by a drug's entry. */
export function careTimeOf(
  care: BabyCareField,
  birth: Life & Pick<Birth, BabyCareField | 'fetus'>,
  labour: Labour,
): string | undefined {
  const drug = DRUG_OF_CARE[care];
  if (birth[care] !== undefined || !drug) {
    return birth[care];
  }
  return withoutDeleted(labour.medications)
    .filter((given) => drugOf(given) === drug && isForBaby(given, birth, labour))
    .map(({ givenAt }) => givenAt)
    .sort()[0];
}
