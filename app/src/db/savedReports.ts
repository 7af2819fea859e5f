import { reportSchema, type Report } from '@lahira/domain';
import type { Database } from '@services/database';

interface SavedReport {
  report: Report;
  fetchedAt: string;
}

export function saveReport(db: Database, { report, fetchedAt }: SavedReport): Promise<void> {
  return db.batch([
    [
      'INSERT OR REPLACE INTO savedReports (month, report, fetchedAt) VALUES (?, ?, ?)',
      [report.month, JSON.stringify(report), fetchedAt],
    ],
  ]);
}

/** Null if the month was never fetched, or only by a release that had other counts. */
export async function readSavedReport(db: Database, month: string): Promise<SavedReport | null> {
  const [row] = await db.select<{ report: string; fetchedAt: string }>(
    'SELECT report, fetchedAt FROM savedReports WHERE month = ?',
    [month],
  );
  if (!row) {
    return null;
  }
  const report = reportSchema.safeParse(JSON.parse(row.report)).data;
  return report ? { report, fetchedAt: row.fetchedAt } : null;
}
