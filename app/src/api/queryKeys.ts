import type { HistoryFilter } from '@db/readHistory';

/** A change to a case makes stale its labour, its audit and everything under `ward`. */
export const queryKeys = {
  labour: (caseId: string) => ['labour', caseId] as const,
  audit: (caseId: string) => ['audit', caseId] as const,

  ward: ['ward'] as const,
  openCaseIds: ['ward', 'openCaseIds'] as const,
  history: (filter: HistoryFilter) => ['ward', 'history', filter] as const,
  undecided: ['ward', 'undecided'] as const,
  colleagues: ['ward', 'colleagues'] as const,

  members: ['members'] as const,
  report: (month: string) => ['report', month] as const,
  diagnoses: (query: string) => ['diagnoses', query] as const,
  ringObstacles: ['ringObstacles'] as const,
};
