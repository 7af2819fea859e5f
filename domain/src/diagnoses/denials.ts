import type { Name } from './nameIndex';
import { synonymsOf } from './synonyms';

const DENIES_NEXT = 'bukan';
const DENIES_PREVIOUS = 'disangkal';

const SHORT_FOR_NEGATIVE =
  /\( ?- ?\)|\b(neg|negative|non[ -]?reaktif|nr|tidak ada(?=\s*([,;.]|$)))\b/g;

/** "Rhesus negatif" and "DJJ negatif" are diagnoses, not denials. */
const NEGATIVE =
  /(?<!\b(rhesus|rh|djj|(jantung|gerak|gerakan) janin|kontraksi uterus)\W+)\bnegatif\b/g;

/** So is "tidak ada kemajuan". A closing "tanpa perdarahan" is part of several titles. */
const WITHOUT =
  /\b(tanpa|without|(tidak|tdk|tak) (ada|disertai|ditemukan)) (?!kemajuan|penurunan|djj|denyut|gerak|kontraksi|anus|anc\b|(perdarahan|haemorrhage)(?! \w))(disertai |adanya |gejala |tanda[ -])*/g;

/** Rewrites each way to deny a finding as one of the two words that `withoutDenied` reads. */
export function markDenials(text: string): string {
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(SHORT_FOR_NEGATIVE, ' negatif ')
    .replace(NEGATIVE, DENIES_PREVIOUS)
    .replace(WITHOUT, `${DENIES_NEXT} `);
}

function isOneFinding(words: string[], names: Name[]): boolean {
  return names.some(
    (name) =>
      !name.isCompound &&
      words.every((word) => synonymsOf(word).some((synonym) => name.words.includes(synonym))),
  );
}

/** How many words the first finding has: two in "gawat janin KPD". */
function firstFindingLength(words: string[], names: Name[]): number {
  let length = 1;
  while (length < words.length && isOneFinding(words.slice(0, length + 1), names)) {
    length += 1;
  }
  return length;
}

/** Leaves out each marked denial and the one finding that it denies. */
export function withoutDenied(words: string[], names: Name[]): string[] {
  const position = words.findIndex((word) => word === DENIES_NEXT || word === DENIES_PREVIOUS);
  if (position === -1) {
    return words;
  }
  let before = words.slice(0, position);
  let after = words.slice(position + 1);
  if (words[position] === DENIES_NEXT) {
    after = after.slice(firstFindingLength(after, names));
  } else {
    before = before.slice(0, -firstFindingLength([...before].reverse(), names));
  }
  return [...before, ...withoutDenied(after, names)];
}
