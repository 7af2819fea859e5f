import { drugNamed, groupBy, MOTHER, namesBabyDrug } from '@lahira/domain';
import type { RecordedDose } from '@db/recordedDoses';
import { listedDrugOf } from '@text/describeDrug';

const MOST_OFFERED = 8;

const drugOrName = (name: string) => drugNamed(name) ?? name.trim().toLowerCase();
const spelling = (text: string) => text.toLowerCase().replace(/\s/g, '');
const mostOftenFirst = (a: { count: number }, b: { count: number }) => b.count - a.count;

/** As in "MgSO4 40%" or "RL + oksitosin", whose dose means something else without that name. */
function hasStrengthOrMixture(name: string): boolean {
  return !listedDrugOf(name) && /\b\d|\+|\b(dalam|dlm|in)\b/i.test(name);
}

function isBabysDose({ name, patient }: Pick<RecordedDose, 'name' | 'patient'>): boolean {
  return patient === undefined ? namesBabyDrug(name) : patient !== MOTHER;
}

export interface OfferedDose {
  label: string;
  dose: string;
  /** Set where the dose holds only under the name that it was typed with. */
  name?: string;
}

function toOffer({ name, dose }: RecordedDose): OfferedDose {
  return hasStrengthOrMixture(name)
    ? { label: `${name} ${dose}`, name, dose }
    : { label: dose, dose };
}

/**
 * What the facility has recorded for this drug, under any of its names. The most used comes first.
 * A baby is never offered a mother's dose, nor a mother a baby's.
 */
export function dosesOffered(
  name: string,
  recorded: RecordedDose[],
  patient?: number,
): OfferedDose[] {
  const drug = drugOrName(name);
  const isForBaby = isBabysDose({ name, patient });
  // Grouped first, so that each name is recognised once however many doses it has.
  const ofDrug = [...groupBy(recorded, (other) => `${other.patient} ${other.name}`).values()]
    .filter(([other]) => drugOrName(other.name) === drug && isBabysDose(other) === isForBaby)
    .flat()
    .sort(mostOftenFirst);

  return [...groupBy(ofDrug, (dose) => spelling(toOffer(dose).label)).values()]
    .map((alike) => ({ ...alike[0], count: alike.reduce((sum, { count }) => sum + count, 0) }))
    .sort(mostOftenFirst)
    .slice(0, MOST_OFFERED)
    .map(toOffer);
}
