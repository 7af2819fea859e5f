import { caseIdOf, compact, groupBy, type PullReply } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import { dropCopy, hasKeptRecords, keptCopiesOf, NO_CASE } from './keptCopies';
import type { ArrivedRecord } from './records';

interface Compared {
  /** The records that may replace the phone's. */
  records: ArrivedRecord[];
  statements: Statement[];
}

/** Leaves out each record of which the phone has a newer copy, and drops the copies that arrived. */
export async function compareWithKept(db: Database, arrived: ArrivedRecord[]): Promise<Compared> {
  if (arrived.length === 0 || !(await hasKeptRecords(db))) {
    return { records: arrived, statements: [] };
  }
  const compared: Compared = { records: [], statements: [] };
  for (const [caseId, ofCase] of groupBy(arrived, ({ record }) => caseIdOf(record))) {
    const keptOfCase = await keptCopiesOf(db, caseId);
    for (const { entity, record } of ofCase) {
      const kept = keptOfCase.filter(
        (copy) => copy.entity === entity && copy.record.id === record.id,
      );
      // A restored server gives out the same version numbers again.
      const same = kept.filter(
        (copy) =>
          copy.record.version === record.version && copy.record.updatedAt === record.updatedAt,
      );
      const hasNewer = kept.some(
        (copy) => !same.includes(copy) && Number(copy.record.version) >= record.version,
      );
      compared.statements.push(...same.map(dropCopy));
      if (!hasNewer) {
        compared.records.push({ entity, record });
      }
    }
  }
  return compared;
}

/** Marking a restore changes the facility, and a change of role may let her put back more. */
export function compareMembersWithKept({ members = [], facility }: PullReply): Statement[] {
  const arrived = compact([...members, facility]);
  if (arrived.length === 0) {
    return [];
  }
  return [
    ...arrived.map((each): Statement => [
      'DELETE FROM keptCopies WHERE caseId = ? AND record = ?',
      [NO_CASE, JSON.stringify(each)],
    ]),
    ['UPDATE keptCopies SET refusedUserId = NULL WHERE refusedUserId IS NOT NULL', []],
  ];
}
