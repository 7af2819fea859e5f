import type { BabyCareField, Birth } from '../records/birth';
import { twinNumberOf } from '../records/case';
import { drugOf, namesBabyDrug, type Drug } from '../records/drugNames';
import type { EntityRecord } from '../records/entities';
import type { Medication } from '../records/medication';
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

/** Whether it is one of a newborn's drugs, and was given while this baby was born and alive. */
export function mayBeForBaby(medication: Medication, baby: Life): boolean {
  return wasAliveAt(minuteOf(medication.givenAt), baby) && namesBabyDrug(medication.name);
}

/** A drug's entry names no patient. These are a baby's, and every other one is the mother's. */
export function isNewbornDrug({ entity, record }: EntityRecord, labour: Labour): boolean {
  return entity === 'medication' && babiesOf(labour).some((baby) => mayBeForBaby(record, baby));
}

/** When the baby had this care. A drug's entry names no baby, so it counts only for a single one. */
export function careTimeOf(
  care: BabyCareField,
  birth: Life & Pick<Birth, BabyCareField | 'fetus'>,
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
