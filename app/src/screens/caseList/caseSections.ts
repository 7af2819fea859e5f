import { escortsOf, hasLeft, partLeftBehind, type Assessment, type Labour } from '@lahira/domain';

/** The parts of Case List, in their usual order. Each has a heading in `words.caseSections`. */
export const CASE_SECTIONS = ['escorted', 'labour', 'postnatal', 'left'] as const;
export type CaseSection = (typeof CASE_SECTIONS)[number];

function sectionOf(labour: Labour, { stage }: Assessment, userId: string): CaseSection {
  if (hasLeft(labour)) {
    return escortsOf(labour).includes(userId) ? 'escorted' : 'left';
  }
  return stage === 'postnatal' ? 'postnatal' : 'labour';
}

/** Where the woman stands on this member's list, and the warnings and checks that count there. */
export function listingOf(labour: Labour, assessment: Assessment, userId: string) {
  const section = sectionOf(labour, assessment, userId);
  return {
    section,
    assessment: section === 'left' ? partLeftBehind(labour, assessment) : assessment,
  };
}
