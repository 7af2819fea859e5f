import type { Facility, FacilityDetails } from '@lahira/domain';
import type { Database } from '../db/tables';
import { allocateSeq } from '../sync/commits';

/** The facility as every member may see it, and beside it what only the server uses. */
export async function readFacility(db: Database, facilityId: string) {
  const { detailsSeq, detailsChangedAt, joinCode, joinCodeExpiresAt, ...row } = await db
    .selectFrom('facilities')
    .select(['id', 'name', 'type', 'timeZone', 'address', 'phone', 'createdAt'])
    .select(['detailsSeq', 'detailsChangedAt', 'joinCode', 'joinCodeExpiresAt'])
    .where('id', '=', facilityId)
    .executeTakeFirstOrThrow();
  const facility: Facility = {
    ...row,
    address: row.address ?? undefined,
    phone: row.phone ?? undefined,
    createdAt: row.createdAt.toISOString(),
  };
  return { facility, detailsSeq, detailsChangedAt, joinCode, joinCodeExpiresAt };
}

export async function storeDetails(
  transaction: Database,
  facilityId: string,
  details: FacilityDetails,
  changedAt: Date,
): Promise<void> {
  const detailsSeq = await allocateSeq(transaction, facilityId);
  await transaction
    .updateTable('facilities')
    .set({
      ...details,
      address: details.address || null,
      phone: details.phone || null,
      detailsSeq,
      detailsChangedAt: changedAt,
    })
    .where('id', '=', facilityId)
    .execute();
}
