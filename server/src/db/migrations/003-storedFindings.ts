import {
  assembleLabour,
  storedWarningsIn,
  upgradeVersion1Case,
  worstFindingOfVersion1,
} from '@lahira/domain';
import { sql, type Migration } from 'kysely';
import { lockFacility, newCommitId } from '../../sync/commits';
import { warningMessage } from '../../warnings/warningMessage';
import { recordsOf, type RecordRow } from '../recordRows';
import type { Database } from '../tables';

function withSentences(rows: RecordRow[]): RecordRow[] {
  const labour = assembleLabour(rows);
  if (!labour) {
    return [];
  }
  return storedWarningsIn(rows).map((warning) => {
    const message = warningMessage(warning.ruleCode, worstFindingOfVersion1(warning, labour));
    return { entity: 'warning', record: { ...warning, message } };
  });
}

/** Each changed record gets a new `seq`, so that phones pull it. */
async function upgradeFacility(db: Database, facilityId: string): Promise<void> {
  let { counter } = await lockFacility(db, facilityId);
  const cases = await recordsOf(db, facilityId).select('id').where('entity', '=', 'case').execute();

  for (const { id: caseId } of cases) {
    const rows = await recordsOf(db, facilityId)
      .select(['entity', 'record'])
      .where('caseId', '=', caseId)
      .execute();
    for (const { entity, record } of [...upgradeVersion1Case(rows), ...withSentences(rows)]) {
      counter += 1;
      await db
        .updateTable('records')
        .set({ record, seq: counter })
        .where('facilityId', '=', facilityId)
        .where('id', '=', record.id)
        .where('entity', '=', entity)
        .execute();
    }
  }

  // Not `storeCommit`, which writes columns that a later migration adds.
  const commitId = newCommitId();
  await sql`insert into commits ("facilityId", id) values (${facilityId}, ${commitId})`.execute(db);
  await db
    .updateTable('facilities')
    .set({ counter, commitId })
    .where('id', '=', facilityId)
    .execute();
}

/** Explicit findings for acknowledgements, their own warnings for closed cases, and sentences as messages. */
export const storedFindings: Migration = {
  async up(db: Database) {
    for (const { id } of await db.selectFrom('facilities').select('id').execute()) {
      await upgradeFacility(db, id);
    }
  },
};
