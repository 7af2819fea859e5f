import diagnoses from './diagnoses.json';
import { searchDiagnoses } from './searchDiagnoses';

const codesFor = (query) => searchDiagnoses(query).map(({ code }) => code);

it.each([
  ['partus macet', 'O66.9'],
  ['partus lama', 'O63.9'],
  ['KPD', 'O42.9'],
  ['PEB', 'O14.1'],
  ['gawat janin', 'O68.9'],
  ['sungsang', 'O32.1'],
  ['bekas SC', 'O34.2'],
  ['gemeli', 'O30.0'],
  ['atonia uteri', 'O72.1'],
  ['retensio plasenta', 'O73.0'],
  ['asfiksia', 'P21.9'],
  ['kala 2 lama', 'O63.1'],
  ['pre eklamsi berat', 'O14.1'],
])('puts the code for "%s" among the first three', (query, code) => {
  expect(codesFor(query).slice(0, 3)).toContain(code);
});

it.each([
  ['Eklamsia', 'O15.9'],
  ['Inversio uteri', 'O71.2'],
  ['ketuban pecah sebelum waktunya', 'O42.9'],
  ['syok hipovolemik', 'O75.1'],
  ['plasenta belum lahir', 'O73.0'],
  ['retensio plst', 'O73.0'],
  ['persalinan kurang bulan', 'O60.1'],
  ['kesempitan panggul', 'O33.1'],
  ['neonatus asfiksia sedang', 'P21.1'],
  ['Covid 19', 'O98.5'],
  ['terlepasnya plasenta sebelum waktunya', 'O45.9'],
  ['riwayat perdarahan postpartum', 'Z35.2'],
  ['obstructed labour', 'O66.9'],
])('puts the code for "%s" first', (query, code) => {
  expect(codesFor(query)[0]).toBe(code);
});

it.each([
  ['KPD 12 jam', 'KPD'],
  ['susp. PEB', 'PEB'],
  ['G3P1A1 38 mgg inpartu kala I fase aktif dengan KPD', 'KPD'],
  ['janin tunggal hidup intra uterin, letak kepala, dengan KPD', 'KPD'],
])('finds for "%s" only what "%s" finds', (line, diagnosis) => {
  expect(codesFor(line)).toEqual(codesFor(diagnosis));
});

it('finds each diagnosis of a line that has three', () => {
  expect(codesFor('PEB + KPD + bekas SC').slice(0, 3).sort()).toEqual(['O14.1', 'O34.2', 'O42.9']);
});

it('finds nothing in the line of a normal labour', () => {
  expect(codesFor('G1P0A0 hamil 39 mgg inpartu kala I fase aktif')).toEqual([]);
});

it.each([
  ['eklamsia', 'O14.0'],
  ['pre eklamsia', 'O15.9'],
  ['preklamsi', 'O15.9'],
  ['KPD', 'O33.9'],
  ['CPD', 'O42.9'],
  ['PEB', 'O14.0'],
  ['hipotensi', 'O16'],
  ['kala II', 'O63.0'],
  ['anemia berat', 'O14.1'],
])('does not mistake "%s" for %s', (query, code) => {
  expect(codesFor(query)).not.toContain(code);
});

it.each([
  ['retensio plasenta dengan perdarahan', 'O72.0'],
  ['retensio plasenta tanpa perdarahan', 'O73.0'],
])('tells with from without in "%s"', (query, code) => {
  expect(codesFor(query)[0]).toBe(code);
});

it.each([
  'HBsAg negatif',
  'HIV non reaktif, sifilis NR',
  'protein urine (-)',
  'gawat janin (-)',
  'kejang tidak ada',
  'tanpa ketuban pecah dini',
  'tanpa perdarahan pervaginam',
  'tidak ada tanda-tanda infeksi',
  'bukan PEB',
])('offers nothing for the denial "%s"', (query) => {
  expect(codesFor(query)).toEqual([]);
});

it.each([
  ['KPD HBsAg negatif', 'KPD'],
  ['KPD tanpa perdarahan', 'KPD'],
  ['tanpa gawat janin, KPD', 'KPD'],
  ['hipertensi, proteinuria (-)', 'hipertensi'],
])('keeps what "%s" does not deny', (line, diagnosis) => {
  expect(codesFor(line)).toEqual(codesFor(diagnosis));
});

it.each([
  ['Rh (-)', 'O36.0'],
  ['DJJ (-)', 'O36.4'],
  ['DJJ tidak ada', 'O36.4'],
  ['tidak ada gerakan janin', 'O36.8'],
])('reads the absence in "%s" as a diagnosis', (query, code) => {
  expect(codesFor(query)[0]).toBe(code);
});

it.each(['derajat 3', 'derajat tiga', 'tk III', 'grade 3b'])(
  'reads "%s" as a third-degree tear',
  (degree) => {
    expect(codesFor(`ruptur perineum ${degree}`)[0]).toBe('O70.2');
  },
);

it.each([
  ['infeksi intra uterin', 'O41.1'],
  ['mal posisi', 'O32.9'],
  ['poli hidramnion', 'O40'],
  ['gawatjanin', 'O68.9'],
])('forgives the spacing of "%s"', (query, code) => {
  expect(codesFor(query)[0]).toBe(code);
});

it.each([
  ['letaknya melintang', 'O32.2'],
  ['kemacetan persalinan', 'O66.9'],
])('reads through the affixes of "%s"', (query, code) => {
  expect(codesFor(query)[0]).toBe(code);
});

it.each(['ke', 'ketu', 'ketuban p', 'ketuban pecah di'])('answers the unfinished "%s"', (query) => {
  expect(codesFor(query)).toContain('O42.9');
});

it('keeps the list in code order, which is how a heading is known', () => {
  const codes = diagnoses.map(({ code }) => code);

  expect(codes).toEqual([...new Set(codes)].sort());
});

it.each(['O66.1', 'o661', ' O 66,1 ', '066.1'])('reads "%s" as a code', (query) => {
  expect(searchDiagnoses(query)).toEqual([
    {
      code: 'O66.1',
      title: 'Obstructed labour due to locked twins',
      titleId: 'Persalinan macet karena bayi kembar saling mengunci',
    },
  ]);
});

it('ignores case, spacing and word order', () => {
  expect(codesFor('  LABOUR   obstructed ')).toEqual(codesFor('obstructed labour'));
});

it.each([
  ['obstructed labor', 'O66.9'],
  ['obstruted labour', 'O66.9'],
  ['postpartum hemorrhage', 'O72.1'],
  ['asfeksia', 'P21.9'],
  ['retentio placentae', 'O73.0'],
])('forgives the spelling of "%s"', (query, code) => {
  expect(codesFor(query)).toContain(code);
});

it.each(['', '   ', 'zzzzzz', '%'])('finds nothing for "%s"', (query) => {
  expect(codesFor(query)).toEqual([]);
});
