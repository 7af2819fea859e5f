import { babiesOf, notedPlaceOf, type Labour } from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { nameOfBaby } from '@text/describeBirth';

/** The delivery notes ask for one place, which may be that of only one twin. */
export function labelOfPlace(labour: Labour, words: Words): string {
  const babies = babiesOf(labour);
  const bornThere = babies.filter((baby) => notedPlaceOf(baby, labour) !== undefined);
  if (bornThere.length === 0 || bornThere.length === babies.length) {
    return words.fields.place;
  }
  const names = bornThere.map(({ fetus }) => nameOfBaby(labour.case, fetus, words));
  return `${words.fields.place} (${names.join(', ')})`;
}
