import type { AuditEntry } from '@lahira/domain';
import { sql } from 'kysely';
import type { Database } from '../db/tables';
import { fitPage } from '../sync/pageSize';
import { auditParts } from './auditParts';
import { parseLoggedWrite } from './loggedWrite';

const ROWS_PER_BATCH = 200;
/** Version 1 logged writes of any size, so a batch is bounded by bytes too. */
const BYTES_PER_BATCH = 1_000_000;

const bytesBefore = sql<number>`sum(octet_length(write)) over (order by position) - octet_length(write)`;

function readBatch(db: Database, facilityId: string, caseId: string, afterPosition: number) {
  const nextRows = db
    .selectFrom('writeLog')
    .innerJoin('users', 'users.id', 'writeLog.userId')
    .selectAll('writeLog')
    .select(['users.name as userName', bytesBefore.as('bytesBefore')])
    .where('writeLog.facilityId', '=', facilityId)
    .where('caseId', '=', caseId)
    .where('position', '>', afterPosition)
    .orderBy('position')
    .limit(ROWS_PER_BATCH);
  return db
    .selectFrom(nextRows.as('nextRows'))
    .selectAll()
    .where('bytesBefore', '<', BYTES_PER_BATCH)
    .orderBy('position')
    .execute();
}

type LogRow = Awaited<ReturnType<typeof readBatch>>[number];

function toAuditEntries(row: LogRow): AuditEntry[] {
  const write = parseLoggedWrite(row.write);
  return auditParts(write, row.before, row.result).map((part) => ({
    ...part,
    writeId: write.writeId,
    entity: write.entity,
    id: write.id,
    userId: row.userId,
    userName: row.userName,
    sentBy: row.sentBy ?? undefined,
    putBackBy: row.putBackBy ?? undefined,
    late: row.late && part.status === 'ok',
    editedAt: row.editedAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
  }));
}

/** Every write to the case, the oldest first, in batches, so that only one is in memory at a time. */
export async function* readAudit(
  db: Database,
  facilityId: string,
  caseId: string,
  startAfter = 0,
): AsyncGenerator<AuditEntry[]> {
  let afterPosition = startAfter;
  while (true) {
    const rows = await readBatch(db, facilityId, caseId, afterPosition);
    const last = rows.at(-1);
    if (!last) {
      return;
    }
    yield rows.flatMap(toAuditEntries);
    afterPosition = last.position;
  }
}

export async function readAuditPage(
  db: Database,
  facilityId: string,
  caseId: string,
  afterPosition: number,
  maxBytes: number,
): Promise<AuditEntry[]> {
  const rows = await readBatch(db, facilityId, caseId, afterPosition);
  const entriesByRow = rows.map(toAuditEntries);
  return fitPage(rows.length, maxBytes, (count) => entriesByRow.slice(0, count).flat());
}
