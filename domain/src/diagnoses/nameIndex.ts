import MiniSearch from 'minisearch';
import diagnoses from './diagnoses.json';
import type { Diagnosis } from './diagnosis';
import { searchWords } from './searchWords';
import { synonymsOf, withoutRepeats } from './synonyms';

/** One way to call a diagnosis: either title, or a phrase that midwives type. */
export interface Name {
  diagnosis: Diagnosis;
  words: string[];
  /** Whether its code only heads others, as O63 does O63.0. */
  isHeading: boolean;
  /** Whether it joins two findings, as "hipertensi dengan proteinuria" does. */
  isCompound: boolean;
}

export interface NameIndex {
  /** A match's id is its position here. */
  names: Name[];
  knownWords: Set<string>;
  miniSearch: MiniSearch;
}

/** Nobody types these endings: "obstructed labour" is the whole name of the unspecified code. */
const FORMAL_ENDING =
  /, unspecified.*|, (waktu )?tidak dirinci| complicating .*| pada kehamilan, .*/;

const JOINING_WORD = / (dengan|dan|karena|pada|bercampur|with|and|due|on) /;

function listNames(): Name[] {
  return diagnoses.flatMap(({ typedAs, ...diagnosis }, position) => {
    const isHeading = diagnoses[position + 1]?.code.startsWith(diagnosis.code) ?? false;
    return [diagnosis.title, diagnosis.titleId, ...typedAs].map((name) => ({
      diagnosis,
      words: withoutRepeats(searchWords(name.replace(FORMAL_ENDING, ''))),
      isHeading,
      isCompound: JOINING_WORD.test(name),
    }));
  });
}

export function buildNameIndex(): NameIndex {
  const names = listNames();
  const miniSearch = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    processTerm: synonymsOf,
    // The index already holds every synonym.
    searchOptions: { processTerm: (word) => word },
  });
  miniSearch.addAll(names.map(({ words }, id) => ({ id, text: words.join(' ') })));
  const knownWords = new Set(names.flatMap(({ words }) => words.flatMap(synonymsOf)));
  return { names, knownWords, miniSearch };
}
