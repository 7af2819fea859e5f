import type { SyncedRecord, User } from '@lahira/domain';
import type { ApiClient } from '@api/client';
import type { Draft } from '@db/saveDrafts';
import type { Workplace } from './openWorkplace';

/** A workplace as the member in front uses it. */
export interface Session extends Workplace {
  user: User;
  client: ApiClient;
  save(caseId: string, drafts: Draft[]): Promise<SyncedRecord[]>;
}

/** She must be the workplace's first sign-in. */
export function openSession(workplace: Workplace, user: User): Session {
  return {
    ...workplace,
    user,
    client: workplace.senders.firstClient(),
    save: (caseId, drafts) => workplace.saveAs(user, caseId, drafts),
  };
}
