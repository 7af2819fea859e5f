import type { Statement } from '@services/database';

export async function savedReports(): Promise<Statement[]> {
  return [
    [
      'CREATE TABLE savedReports (month TEXT PRIMARY KEY NOT NULL, report TEXT NOT NULL, fetchedAt TEXT NOT NULL)',
      [],
    ],
  ];
}
