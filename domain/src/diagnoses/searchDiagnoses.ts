import MiniSearch from 'minisearch';
import diagnoses from './diagnoses.json';
import { diagnosisSchema, type Diagnosis } from './diagnosis';

const MOST_RESULTS = 40;

/** Its dot may be left out or be a comma, and a zero is often typed for the letter O. */
const LOOKS_LIKE_A_CODE = /^[OPZ0]\d{1,3}$/;

let index: MiniSearch | undefined;

function buildIndex(): MiniSearch {
  const built = new MiniSearch({
    idField: 'code',
    fields: ['title', 'titleId', 'typedAs'],
    storeFields: ['code', 'title', 'titleId'],
    searchOptions: {
      combineWith: 'AND',
      boost: { typedAs: 3 },
      prefix: (term, position, terms) => term.length > 2 || position === terms.length - 1,
      // One letter turns an abbreviation into another: PEB, PER.
      fuzzy: (term) => (term.length > 4 ? 0.2 : false),
    },
  });
  built.addAll(diagnoses);
  return built;
}

function find(query: string): object[] {
  const typedCode = query.toUpperCase().replace(/[\s.,]/g, '');
  if (LOOKS_LIKE_A_CODE.test(typedCode)) {
    const start = typedCode.replace(/^0/, 'O');
    return diagnoses.filter(({ code }) => code.replace('.', '').startsWith(start));
  }
  index ??= buildIndex();
  return index.search(query);
}

/** The best match first. It ignores case and word order, and forgives a small misspelling. */
export function searchDiagnoses(query: string): Diagnosis[] {
  return find(query)
    .slice(0, MOST_RESULTS)
    .map((match) => diagnosisSchema.parse(match));
}
