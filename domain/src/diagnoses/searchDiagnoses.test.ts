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
])('forgives the spelling of "%s"', (query, code) => {
  expect(codesFor(query)).toContain(code);
});

it.each(['', '   ', 'zzzzzz', '%'])('finds nothing for "%s"', (query) => {
  expect(codesFor(query)).toEqual([]);
});
