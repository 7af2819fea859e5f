import { ENGLISH, INDONESIAN } from '../../../test/documentDataOf';
import { registerCsv } from './registerCsv';

const BABY = {
  birthAt: '2027-01-31T17:30:00Z',
  patientName: 'Siti',
  weightGrams: 3100,
  lengthCm: 49.5,
};

const rowOf = (details, locale = INDONESIAN) =>
  registerCsv({ register: [{ ...BABY, ...details }] }, locale).split('\r\n')[1];

it('starts with the mark that tells Excel it is UTF-8', () => {
  expect(registerCsv({ register: [] }, INDONESIAN)).toMatch(/^\ufeffTanggal;/);
});

it.each([
  [INDONESIAN, ';3100;49,5;'],
  [ENGLISH, ',3100,49.5,'],
])("uses the language's separator and decimal mark (%#)", (locale, cells) => {
  expect(rowOf({}, locale)).toContain(cells);
});

it("dates a birth in the facility's time zone", () => {
  expect(rowOf({})).toMatch(/^01\/02\/2027;00:30;/);
});

it.each(['=1+1', '+62', '-Siti', '@Siti', '=1+1\nSiti'])(
  'keeps the name %j as text',
  (patientName) => {
    expect(rowOf({ patientName })).toContain(`;"'${patientName}";`);
  },
);

it("keeps a record number's leading zeros", () => {
  expect(rowOf({ mrn: '001234' })).toContain(';RM 001234;');
});
