import { ENGLISH, INDONESIAN } from '../../../test/documentDataOf';
import { registerCsv } from './registerCsv';

const csvOf = (rows, locale = INDONESIAN) => registerCsv(rows, { locale, nameOf: () => 'Sari' });

function rowOf(mother, locale?) {
  const baby = { weightGrams: 3100, lengthCm: 49.5 };
  return csvOf([{ at: '2027-01-04T17:30:00Z', countedIn: [], mother, baby }], locale).split(
    '\r\n',
  )[1];
}

it('starts with the mark that tells Excel it is UTF-8', () => {
  expect(csvOf([])).toMatch(/^\ufeffTanggal,/);
});

it.each([INDONESIAN, ENGLISH])('uses commas and decimal points in $language', (locale) => {
  expect(rowOf({}, locale)).toContain(',3100,49.5,');
});

it("gives a birth an ISO date in the facility's time zone", () => {
  expect(rowOf({})).toMatch(/^2027-01-05,00:30,/);
});

it.each(['=1+1', '+62', '-Siti', '@Siti', '=1+1\nSiti'])(
  'keeps the name %j as text',
  (patientName) => {
    expect(rowOf({ patientName })).toContain(`,"'${patientName}",`);
  },
);

it.each([
  [{ mrn: '001234' }, 'RM 001234'],
  [{ mrn: '12E3' }, 'RM 12E3'],
  [{ mrn: 'MAR-24' }, 'RM MAR-24'],
  [{ mrn: 'RM-7' }, 'RM-7'],
  [{ nik: '3201234567890123' }, 'NIK 3201234567890123'],
  [{ jknNumber: '0001234567890' }, 'JKN 0001234567890'],
])('writes %j so that no program takes it for a number or a date', (mother, cell) => {
  expect(rowOf(mother)).toContain(`,${cell},`);
});

it('shows a death in the hospital beside her condition at closing', () => {
  const row = { at: '2027-01-04T17:30:00Z', countedIn: [], mother: { condition: 'unwell' } };

  expect(csvOf([{ ...row, motherResult: 'died' }], ENGLISH)).toMatch(/,Unwell,.*,Died/);
});
