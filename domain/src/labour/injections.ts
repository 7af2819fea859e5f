import { earliest } from '../earliest';
import type { Birth } from '../records/birth';
import { drugNamed } from '../records/drugNames';
import { isDrugByDrip, isOxytocinInjection, type Medication } from '../records/medication';
import { MINUTE, minuteOf } from '../time';
import { babiesOf, withoutDeleted, type Labour } from './labour';
import { mothersDrugsOf } from './newbornDrugs';

/** The birth may be stamped this long after the injection that followed it. */
const LATE_BIRTH_STAMP = 15 * MINUTE;

/** The oxytocin given for the third stage, also where it was typed as a drug. The earliest first. */
export function injectionsOf(
  labour: Labour,
  babies: Pick<Birth, 'birthAt'>[] = babiesOf(labour),
): Medication[] {
  const birthAt = earliest(babies.map((baby) => minuteOf(baby.birthAt)));
  const isTypedAsDrug = ({ kind, name }: Medication) =>
    kind === 'other' && drugNamed(name) === 'oxytocin' && birthAt !== undefined;
  const isBeforeBirth = ({ givenAt }: Medication) =>
    birthAt !== undefined && minuteOf(givenAt) < birthAt - LATE_BIRTH_STAMP;
  return withoutDeleted(mothersDrugsOf(labour))
    .filter((medication) => isOxytocinInjection(medication) || isTypedAsDrug(medication))
    .filter((medication) => !isDrugByDrip(medication) && !isBeforeBirth(medication))
    .sort((a, b) => Date.parse(a.givenAt) - Date.parse(b.givenAt));
}
