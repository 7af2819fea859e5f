import type { SearchResult } from 'minisearch';
import { markDenials, withoutDenied } from './denials';
import diagnoses from './diagnoses.json';
import type { Diagnosis } from './diagnosis';
import { fixSpacing } from './fixSpacing';
import { knownStem } from './knownStem';
import { buildNameIndex, type Name, type NameIndex } from './nameIndex';
import { isGeneralWord, searchWords } from './searchWords';
import { withoutRepeats } from './synonyms';

const MOST_RESULTS = 40;
const HEADING_WEIGHT = 0.5;

/** Its dot may be left out or be a comma, and a zero is often typed for the letter O. */
const LOOKS_LIKE_A_CODE = /^[AFOPQZ0]\d{1,3}$/;

/** Alone, "k" and "ke" are the start of "ketuban", though a longer line ignores them. */
const FIRST_LETTERS = /^[a-z]{1,2}$/;

let index: NameIndex | undefined;

function findByCode(typedCode: string): Diagnosis[] {
  const start = typedCode.replace(/^0/, 'O');
  return diagnoses
    .filter(({ code }) => code.replace('.', '').startsWith(start))
    .map(({ code, title, titleId }) => ({ code, title, titleId }));
}

function wordsOf(query: string, { names, knownWords }: NameIndex): string[] {
  const words = searchWords(markDenials(query));
  const typed = query.trim().toLowerCase();
  if (words.length === 0 && FIRST_LETTERS.test(typed)) {
    return [typed];
  }
  const stems = fixSpacing(words, knownWords).map((word) => knownStem(word, knownWords));
  return withoutRepeats(withoutDenied(stems, names));
}

/** A short name that she typed whole beats a long one that shares some words with her line. */
function scoreOf(name: Name, match: SearchResult): number {
  const shareTyped = withoutRepeats(match.terms).length / name.words.length;
  const score = match.score * shareTyped ** 2;
  return name.isHeading ? score * HEADING_WEIGHT : score;
}

function findByName(query: string): Diagnosis[] {
  index ??= buildNameIndex();
  const { names, knownWords, miniSearch } = index;
  const words = wordsOf(query, index);
  const matches = miniSearch.search(words.join(' '), {
    prefix: (word, position) =>
      position === words.length - 1 || (word.length > 3 && !knownWords.has(word)),
    // A known word is no slip for another, and neither is an abbreviation: PEB, PER.
    fuzzy: (word) => (word.length > 4 && !knownWords.has(word) ? 0.2 : false),
  });
  const ranked = matches
    .filter(
      ({ queryTerms }) => queryTerms.length === words.length || !queryTerms.every(isGeneralWord),
    )
    .map((match) => {
      const name = names[match.id]!;
      return { diagnosis: name.diagnosis, score: scoreOf(name, match) };
    })
    .sort((a, b) => b.score - a.score);
  return [...new Set(ranked.map(({ diagnosis }) => diagnosis))];
}

/** Takes a code, a name or a whole line of a register, and gives the best match first. */
export function searchDiagnoses(query: string): Diagnosis[] {
  // The referral screen opens with an empty search, and must not wait for the index.
  if (query.trim() === '') {
    return [];
  }
  const typedCode = query.toUpperCase().replace(/[\s.,]/g, '');
  const found = LOOKS_LIKE_A_CODE.test(typedCode) ? findByCode(typedCode) : findByName(query);
  return found.slice(0, MOST_RESULTS);
}
