import { DAY, HOUR, type Fields, type Write } from '@lahira/domain';
import { entriesOf } from './entries';
import { inventBirth } from './inventBirth';
import { inventWoman } from './inventWoman';
import { referredAndLeft } from './openCases';

const FIRST_NAMES = [
  'Gita',
  'Hana',
  'Intan',
  'Juwita',
  'Kartika',
  'Lestari',
  'Mawar',
  'Nila',
  'Putri',
  'Ratna',
  'Sekar',
  'Tari',
  'Wulan',
];
/** They crowd towards today, so that a month that has just begun has cases too. */
const DAYS_AGO = [
  150, 138, 125, 112, 103, 91, 80, 72, 61, 52, 44, 35, 27, 20, 14, 9, 6, 4, 3, 2, 1, 0.5,
];

function closedAfterBirth(closedAt: number, woman: Fields, serial: number): Write[] {
  const labour = inventBirth({
    birthAt: closedAt - 6 * HOUR,
    details: woman,
    babies: [
      {
        babySex: serial % 2 === 0 ? 'M' : 'F',
        babyName: 'Bintang Contoh',
        weightGrams: 2800 + (serial % 8) * 100,
        childNumber: woman.gravida,
        letterNumber: `DEMO/${serial}`,
      },
    ],
  });
  const outcome = entriesOf(labour[0].id).entry(closedAt, 'outcome', {
    mode: 'spontaneous_vaginal',
    motherCondition: 'well',
    icdCode: 'O80.0',
    icdTitle: 'Persalinan spontan presentasi belakang kepala',
  });
  return [...labour, outcome];
}

function closedAsReferred(closedAt: number, woman: Fields): Write[] {
  const labour = referredAndLeft(closedAt - HOUR, woman);
  return [...labour, entriesOf(labour[0].id).entry(closedAt, 'outcome', { mode: 'referred_out' })];
}

/** The writes of each case of the last six months. Every fifth woman was referred. */
export function closedCases(now: number): Write[][] {
  return DAYS_AGO.map((days, index) => {
    const serial = index + 1;
    const woman = inventWoman(FIRST_NAMES[index % FIRST_NAMES.length]!, serial);
    const closedAt = now - days * DAY - (index % 7) * HOUR;
    return serial % 5 === 0
      ? closedAsReferred(closedAt, woman)
      : closedAfterBirth(closedAt, woman, serial);
  });
}
