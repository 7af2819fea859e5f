import { caseIdOf } from '@lahira/domain';
import { offerCopies } from '@api/services/putBackApi';
import { nextCopies } from '@db/keptCopies';
import { storePutBackResults } from '@db/storePutBackResults';
import type { PushParts } from './pushNext';

/** Offers a restored server one call's worth of what it may lack. False if there was nothing. */
export async function putBackNext(
  { db, senders: [sender], budget, announce }: PushParts,
  cases: 'open' | 'all',
): Promise<boolean> {
  if (!sender) {
    return false;
  }
  // The other half of the call's bytes is for a reply that holds conflicts.
  const copies = await nextCopies(db, sender.userId, cases, budget.bytes() / 2);
  if (copies.length === 0) {
    return false;
  }
  const results = await budget.measure(() => offerCopies(sender.client, copies));
  await storePutBackResults(db, copies, results, sender.userId);

  const conflicts = results.filter((result) => result.status === 'conflict');
  if (conflicts.length > 0) {
    announce(conflicts.map(({ record }) => caseIdOf(record)));
  }
  return true;
}

/** Her unsent writes build on these, so they go first. */
export async function putBackOpenCases(parts: PushParts): Promise<void> {
  if (await putBackNext(parts, 'open')) {
    await putBackOpenCases(parts);
  }
}
