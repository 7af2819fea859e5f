import { assessLabour } from '@lahira/domain';
import {
  at,
  birth,
  bp,
  caseAdmitted,
  contraction,
  drug,
  fhr,
  labourWith,
  ofTwin,
  placenta,
  pulse,
} from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../../test/documentDataOf';
import { tableColumns } from './tableColumns';
import { tableRows } from './tableRows';

function rowsOf(...entries) {
  const labour = labourWith(...entries);
  return tableRows(labour, assessLabour(labour, at('12:00')), ENGLISH);
}

const textsOf = (rows) => rows.map((row) => row.text ?? row.cells.map(({ text }) => text));
const titlesOf = (rows, phase) => tableColumns(rows, phase, 1).map(({ title }) => title);

it('puts a round that took several minutes in one row', () => {
  const rows = rowsOf(fhr('09:00', 144), contraction('09:10', 3, 45), pulse('09:10', 84));

  expect(textsOf(rows)).toEqual([['144', '3 × 45 s', '84'], 'Admitted']);
});

it('gives a repeated reading a row of its own, so that neither is hidden', () => {
  expect(textsOf(rowsOf(fhr('09:00', 100), fhr('09:02', 140)))).toEqual([
    ['140'],
    ['100'],
    'Admitted',
  ]);
});

it('starts a new row after ten minutes', () => {
  expect(textsOf(rowsOf(fhr('09:00', 140), pulse('09:11', 84)))).toEqual([
    ['84'],
    ['140'],
    'Admitted',
  ]);
});

it('keeps a drug between the readings before and after it', () => {
  const rows = rowsOf(bp('09:00', 170, 110), drug('09:02', 'Nifedipine'), pulse('09:05', 84));

  expect(textsOf(rows)).toEqual([['84'], 'Nifedipine', ['170/110'], 'Admitted']);
});

it('lists the birth and the placenta between the rows', () => {
  const rows = rowsOf(fhr('09:00', 140), birth('09:20'), placenta('09:30'), pulse('09:45', 84));

  expect(textsOf(rows)).toEqual([
    ['84'],
    'Placenta delivered',
    expect.stringMatching(/^Baby born/),
    ['140'],
    'Admitted',
  ]);
});

it('marks only the abnormal reading of a round', () => {
  const [round] = rowsOf(fhr('09:00', 100), pulse('09:00', 84));

  expect(round).toMatchObject({ cells: [{ isAbnormal: true }, { isAbnormal: false }] });
});

it('gives each twin a column', () => {
  const rows = rowsOf(
    caseAdmitted('08:00', { fetusCount: 2 }),
    ofTwin(2, fhr('09:00', 130)),
    ofTwin(1, fhr('09:01', 140)),
  );

  expect(titlesOf(rows, 'labour')).toEqual(['FHR (Baby 1)', 'FHR (Baby 2)']);
});

it("puts the mother's columns first after the birth", () => {
  expect(titlesOf(rowsOf(fhr('09:00', 140), pulse('09:00', 84)), 'afterBirth')).toEqual([
    'Pulse',
    'FHR',
  ]);
});
