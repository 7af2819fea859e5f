import type { Statement } from '@services/database';

const SQL = `CREATE TABLE caseNotices (
  caseId TEXT NOT NULL,
  kind TEXT NOT NULL,
  arrivedAt TEXT NOT NULL,
  PRIMARY KEY (caseId, kind)
)`;

export async function caseNotices(): Promise<Statement[]> {
  return [[SQL, []]];
}
