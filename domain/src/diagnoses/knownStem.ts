/** Indonesian affixes around a stem of four letters or more. */
const AFFIXES = [/^(\w{4,})(?:nya|an)$/, /^(?:ber|ter|di|me)(\w{4,})$/, /^(?:ke|per)(\w{4,})an$/];

/** Reads "pecahnya" as "pecah" and "kemajuan" as "maju". A known word stays as it is. */
export function knownStem(word: string, knownWords: Set<string>): string {
  const stems = AFFIXES.map((affixes) => word.replace(affixes, '$1'));
  return [word, ...stems].find((stem) => knownWords.has(stem)) ?? word;
}
