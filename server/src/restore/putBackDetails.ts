import {
  facilityDetailsSchema,
  isSameValue,
  type HeldCopy,
  type PutBackResult,
} from '@lahira/domain';
import type { Database } from '../db/tables';
import { readFacility, storeDetails } from '../facility/facilityDetails';
import { mayPutBack, type Offer } from './offer';

/** A coordinator's phone repeats a lost change to the facility's details. */
export async function putBackDetails(
  transaction: Database,
  offer: Offer,
  { record, heldAt }: HeldCopy,
): Promise<PutBackResult> {
  const { facilityId, role } = offer.sender;
  const details = facilityDetailsSchema.safeParse(record).data;
  if (!details || record.id !== facilityId) {
    return { status: 'waiting' };
  }
  const { facility, detailsChangedAt } = await readFacility(transaction, facilityId);
  const hasChangedSince = detailsChangedAt !== null && detailsChangedAt > new Date(heldAt);
  if (hasChangedSince || isSameValue(details, facilityDetailsSchema.parse(facility))) {
    return { status: 'done' };
  }
  if (role !== 'coordinator' || !mayPutBack(offer, heldAt)) {
    return { status: 'waiting' };
  }
  await storeDetails(transaction, facilityId, details, new Date(heldAt));
  return { status: 'done' };
}
