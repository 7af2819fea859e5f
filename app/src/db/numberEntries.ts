import { nextEntryNumber, type Labour } from '@lahira/domain';

interface Unnumbered {
  entity: string;
  before?: object;
  fields: object;
}

/** Gives each new observation and drug its place in the order of entry, and the phone that it came from. */
export function numberEntries<Draft extends Unnumbered>(
  drafts: Draft[],
  phoneId: string,
  labour?: Labour,
): Draft[] {
  const first = labour ? nextEntryNumber(labour) : 1;
  return drafts.map((draft, index) => {
    const isNumbered = draft.entity === 'observation' || draft.entity === 'medication';
    if (!isNumbered || draft.before) {
      return draft;
    }
    return { ...draft, fields: { ...draft.fields, entryNumber: first + index, phoneId } };
  });
}
