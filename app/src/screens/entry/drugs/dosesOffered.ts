import { drugNamed, groupBy } from '@lahira/domain';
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

/** What the facility has recorded for this drug, under any of its names. The most used comes first. */
export function dosesOffered(name: string, recorded: RecordedDose[]): OfferedDose[] {
  const drug = drugOrName(name);
  // Grouped first, so that each name is recognised once however many doses it has.
  const ofDrug = [...groupBy(recorded, (other) => other.name)]
    .filter(([otherName]) => drugOrName(otherName) === drug)
    .flatMap(([, doses]) => doses)
    .sort(mostOftenFirst);

  return [...groupBy(ofDrug, (dose) => spelling(toOffer(dose).label)).values()]
    .map((alike) => ({ ...alike[0], count: alike.reduce((sum, { count }) => sum + count, 0) }))
    .sort(mostOftenFirst)
    .slice(0, MOST_OFFERED)
    .map(toOffer);
}
