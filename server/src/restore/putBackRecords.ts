import { compact, type HeldCopy, type PutBackResult } from '@lahira/domain';
import { anyOf } from '../db/anyOf';
import { recordsOf } from '../db/recordRows';
import type { Database } from '../db/tables';
import { readLatestCommit } from '../sync/commits';
import { PushRecords } from '../sync/PushRecords';
import { storePush } from '../sync/storePush';
import { deriveCase } from '../warnings/deriveCase';
import { followEntries } from './followEntries';
import { readEdits } from './laterEdits';
import type { Offer } from './offer';
import { putBackRecord, type PutBackTarget } from './putBackRecord';
import { readRecordCopy, type RecordCopy } from './recordCopy';

async function readTarget(
  db: Database,
  offer: Offer,
  copies: RecordCopy[],
): Promise<PutBackTarget> {
  const { facilityId } = offer.sender;
  const caseIds = copies.map(({ caseId }) => caseId);
  const ids = copies.map(({ record }) => record.id);
  const rows = await recordsOf(db, facilityId)
    .select(['entity', 'record', 'merge'])
    .where((where) => where('caseId', '=', anyOf(caseIds)).or('id', '=', anyOf(ids)))
    .execute();
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('facilityId', '=', facilityId)
    .execute();
  return {
    ...offer,
    records: new PushRecords(rows),
    log: [],
    edits: await readEdits(db, facilityId, copies),
    userIds: users.map(({ id }) => id),
  };
}

/** Gives each copy's result. The caller must hold the facility's lock. */
export async function putBackRecords(
  transaction: Database,
  offer: Offer,
  held: HeldCopy[],
): Promise<Map<HeldCopy, PutBackResult>> {
  const { facilityId } = offer.sender;
  const copies = new Map(held.map((sent) => [sent, readRecordCopy(sent, facilityId)]));
  const target = await readTarget(transaction, offer, compact([...copies.values()]));
  const { records, log } = target;

  const results = new Map<HeldCopy, PutBackResult>();
  for (const [sent, copy] of copies) {
    results.set(sent, copy ? putBackRecord(copy, target) : { status: 'waiting' });
  }

  for (const caseId of records.changedCaseIds()) {
    followEntries(records, caseId);
    deriveCase(records, caseId, offer.now);
  }
  const latest = await readLatestCommit(transaction, facilityId);
  await storePush(transaction, facilityId, latest, records, log);
  return results;
}
