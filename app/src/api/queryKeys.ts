import type { HistoryFilter } from '@db/readHistory';

/** A change to a case makes stale what is under its own key, and everything under `ward`. */
export const queryKeys = {
  ofCase: (caseId: string) => ['case', caseId] as const,
  labour: (caseId: string) => ['case', caseId, 'labour'] as const,
  audit: (caseId: string) => ['case', caseId, 'audit'] as const,

  ward: ['ward'] as const,
  openCaseIds: ['ward', 'openCaseIds'] as const,
  history: (filter: HistoryFilter) => ['ward', 'history', filter] as const,
  colleagues: ['ward', 'colleagues'] as const,

  members: ['members'] as const,
  report: (month: string) => ['report', month] as const,
  diagnoses: (query: string) => ['diagnoses', query] as const,
  ringObstacles: ['ringObstacles'] as const,
};
