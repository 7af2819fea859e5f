/** Applied in order, to the list and to the query alike. */
const SPELLINGS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/[ao]e/g, 'e'],
  [/y/g, 'i'],
  [/x/g, 'ks'],
  [/c(?=[ei])/g, 's'],
  // CPD is not KPD.
  [/ch|c(?!p)|que\b/g, 'k'],
  [/mps/g, 'ms'],
  [/ti(?=[ao])/g, 'si'],
  [/i[ao]\b/g, 'i'],
  // At either end of a word, a doubled letter belongs to an abbreviation: PPI, HPP.
  [/\B([a-z])\1\B/g, '$1'],
];

/** Spells Latin, English and Indonesian forms alike: asphyxia and asfiksia, solutio and solusi. */
export function foldSpelling(lowerCaseText: string): string {
  return SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), lowerCaseText);
}
