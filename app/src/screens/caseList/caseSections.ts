import type { Assessment } from '@lahira/domain';

/** The parts of Case List, in their usual order. Each has a heading in `words.caseSections`. */
export const CASE_SECTIONS = ['labour', 'postnatal'] as const;
export type CaseSection = (typeof CASE_SECTIONS)[number];

export function sectionOf({ stage }: Assessment): CaseSection {
  return stage === 'postnatal' ? 'postnatal' : 'labour';
}
