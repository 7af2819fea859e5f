import { caseIdOf, DAY, ENTITIES, ENTITY_NAMES, toIso, type PullReply } from '@lahira/domain';
import type { Database, Statement } from '@services/database';
import { indexCase } from './caseIndex';
import { storeMember } from './members';
import { requeueEarlyWrites } from './requeue';

/** A server restored from a dump this old gets back what it lost. */
const KEEP_SENT_WRITES = 30 * DAY;

function recordsIn(page: PullReply): { entity: string; record: { id: string; caseId?: string } }[] {
  return [
    ...ENTITY_NAMES.flatMap((entity) =>
      (page[ENTITIES[entity].list] ?? []).map((record) => ({ entity, record })),
    ),
    ...(page.warnings ?? []).map((record) => ({ entity: 'warning', record })),
  ];
}

/** Dated by the server, since a wrong clock on the phone would throw kept writes away. */
function settleAnsweredWrites(serverTime: string): Statement[] {
  return [
    ["UPDATE outbox SET state = 'sent', sentAt = ? WHERE state = 'answered'", [serverTime]],
    [
      "DELETE FROM outbox WHERE state = 'sent' AND sentAt < ?",
      [toIso(Date.parse(serverTime) - KEEP_SENT_WRITES)],
    ],
  ];
}

/** Stores a page of a pull, whole or not at all, and gives the ids of the cases that changed. */
export async function storePage(db: Database, page: PullReply): Promise<string[]> {
  const records = recordsIn(page);
  const arrived = new Set(records.map(({ record }) => caseIdOf(record)));
  const settled = page.hasMore
    ? []
    : await db.select<{ caseId: string }>(
        "SELECT DISTINCT caseId FROM outbox WHERE state = 'answered'",
      );

  const statements = [
    ...records.map(({ entity, record }): Statement => [
      'INSERT OR REPLACE INTO records (caseId, entity, id, record) VALUES (?, ?, ?, ?)',
      [caseIdOf(record), entity, record.id, JSON.stringify(record)],
    ]),
    ...(page.cases ?? []).map(indexCase),
    ...(page.members ?? []).map(storeMember),
    ...(settled.length > 0 ? settleAnsweredWrites(page.serverTime) : []),
    ...(await requeueEarlyWrites(db, arrived)),
  ];
  if (statements.length > 0) {
    await db.batch(statements);
  }
  return [...new Set([...arrived, ...settled.map(({ caseId }) => caseId)])];
}
