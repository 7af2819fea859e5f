import { drugOf, DRUGS } from '@lahira/domain';
import { english } from './en';
import { indonesian } from './id';

it.each([
  ['English', english],
  ['Indonesian', indonesian],
])('knows each drug by its %s name', (_, { drugs }) => {
  expect(DRUGS.map((drug) => drugOf({ kind: 'other', name: drugs[drug] }))).toEqual(DRUGS);
});
