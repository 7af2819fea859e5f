import { shorten } from './shorten';

it.each([
  ['keeps a text that fits', 'MgSO4 4 g', 9, 'MgSO4 4 g'],
  ['cuts between words', 'MgSO4 40% IV', 8, 'MgSO4…'],
  ['keeps a word that ends at the limit', 'MgSO4 40% IV', 9, 'MgSO4 40%…'],
  ['cuts one long word at the limit', 'Metronidazol', 11, 'Metronidazo…'],
])('%s', (_, text, maxLetters, shortened) => {
  expect(shorten(text, maxLetters)).toBe(shortened);
});
