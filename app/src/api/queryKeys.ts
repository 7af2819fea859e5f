/** A change to a case makes stale its labour, its audit and everything under `lists` and `reports`. */
export const queryKeys = {
  labour: (caseId: string) => ['labour', caseId] as const,
  audit: (caseId: string) => ['audit', caseId] as const,

  lists: ['lists'] as const,
  openCaseIds: ['lists', 'openCaseIds'] as const,
  history: (filter: object) => ['lists', 'history', filter] as const,
  undecided: ['lists', 'undecided'] as const,
  movedEntries: ['lists', 'movedEntries'] as const,
  offDutyIds: ['lists', 'offDutyIds'] as const,

  /** What only a sync changes. */
  synced: ['synced'] as const,
  caseNotices: ['synced', 'caseNotices'] as const,
  unknownRecords: ['synced', 'unknownRecords'] as const,
  colleagues: ['synced', 'colleagues'] as const,

  recentDestinations: ['recentDestinations'] as const,
  offereeIds: (facilityId: string) => ['offereeIds', facilityId] as const,
  recordedDoses: ['recordedDoses'] as const,
  members: ['members'] as const,
  formerMemberEntries: ['formerMemberEntries'] as const,
  keptAtSignOut: ['keptAtSignOut'] as const,
  reports: ['reports'] as const,
  report: (month: string) => ['reports', month] as const,
  reportCases: (selection: object) => ['reports', 'cases', selection] as const,
  savedReport: (month: string) => ['savedReport', month] as const,
  diagnoses: (query: string) => ['diagnoses', query] as const,
  missingPermissions: ['missingPermissions'] as const,
  hasBatterySaver: ['hasBatterySaver'] as const,
};
