import { groupBy } from '@lahira/domain';
import type { CaseSummary } from './caseSummary';

interface Village {
  /** Empty, and with no name, for the women whose village is not recorded. */
  key: string;
  name?: string;
  cases: CaseSummary[];
}

const VILLAGE_PREFIX = /^(desa|ds|kelurahan|kel)[.\s]+/i;
const DISTRICT_PREFIX = /^(kecamatan|kec)[.\s]+/i;

function lettersOf(typed: string): string {
  return typed.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** The same for `Desa Suka Maju` and `sukamaju`. */
function villageKeyOf({ details: { village = '' } }: CaseSummary): string {
  return lettersOf(village.replace(VILLAGE_PREFIX, ''));
}

function districtKeyOf({ details: { district = '' } }: CaseSummary): string {
  return lettersOf(district.replace(DISTRICT_PREFIX, ''));
}

/** One name is one village, unless its women name several districts. */
function villagesNamed(key: string, cases: [CaseSummary, ...CaseSummary[]]): Village[] {
  if (key === '') {
    return [{ key, cases }];
  }
  const name = cases[0].details.village;
  const byDistrict = [...groupBy(cases, districtKeyOf)];
  if (byDistrict.filter(([districtKey]) => districtKey !== '').length <= 1) {
    return [{ key, name, cases }];
  }
  return byDistrict.map(([districtKey, ofDistrict]) => ({
    key: `${key}-${districtKey}`,
    name: districtKey === '' ? name : `${name} (${ofDistrict[0].details.district})`,
    cases: ofDistrict,
  }));
}

/** The cases that add to a count of the month, by village. */
export function groupByVillage(cases: CaseSummary[]): Village[] {
  const counted = cases.filter(({ events }) => events.length > 0);
  return [...groupBy(counted, villageKeyOf)].flatMap(([key, named]) => villagesNamed(key, named));
}

export function reasonKeyOf({ details: { referralReason } }: CaseSummary): string {
  return referralReason?.ruleCode ?? lettersOf(referralReason?.text ?? '');
}
