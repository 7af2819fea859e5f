import type { BabyCareField, Birth } from '../records/birth';
import { twinNumberOf } from '../records/case';
import { BABY_DRUGS, drugOf, type Drug } from '../records/drugNames';
import type { Medication } from '../records/medication';
import { minuteOf } from '../time';
import { withoutDeleted, type Labour } from './labour';

const DRUG_OF_CARE: Partial<Record<BabyCareField, Drug>> = {
  vitaminKAt: 'vitamin_k1',
  eyeOintmentAt: 'eye_ointment',
  hepatitisBAt: 'hb0',
};

/** Whether it is one of a newborn's drugs, and was given once this baby was born. */
export function mayBeForBaby(medication: Medication, { birthAt }: Pick<Birth, 'birthAt'>): boolean {
  const isBabyDrug = BABY_DRUGS.some((drug) => drug === drugOf(medication));
  return isBabyDrug && minuteOf(medication.givenAt) >= minuteOf(birthAt);
}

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
    .filter((given) => drugOf(given) === drug && mayBeForBaby(given, birth))
    .map(({ givenAt }) => givenAt)
    .sort()[0];
}
