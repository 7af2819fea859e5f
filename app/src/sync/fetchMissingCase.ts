import type { ApiClient } from '@api/client';
import { fetchCaseRecords } from '@api/services/recordsApi';
import { isIndexed } from '@db/caseIndex';
import { storeRecords } from '@db/records';
import type { Database } from '@services/database';

/** Fetches a case that sync has not yet brought whole. It enters the lists when sync does. */
export async function fetchMissingCase(
  db: Database,
  client: ApiClient,
  caseId: string,
): Promise<void> {
  if (await isIndexed(db, caseId)) {
    return;
  }
  const { records, serverTime } = await fetchCaseRecords(client, caseId);
  // A pull may have stored a newer copy meanwhile, and would never bring it again.
  await db.batch(
    storeRecords(
      records.map((arrived) => ({ ...arrived, pulledAt: serverTime })),
      'IGNORE',
    ),
  );
}
