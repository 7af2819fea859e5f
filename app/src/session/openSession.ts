import type { SyncedRecord, User } from '@lahira/domain';
import type { ApiClient } from '@api/client';
import type { Draft } from '@db/saveDrafts';
import type { Senders } from './createSenders';
import type { SignIn } from './credentials';
import type { Workplace } from './openWorkplace';

/** A workplace, or Practice, as the member in front uses it. */
export interface Session extends Pick<
  Workplace,
  'facility' | 'db' | 'labourOf' | 'sync' | 'reminders' | 'syncedChanges'
> {
  senders: Pick<Senders, 'lapsed'>;
  user: User;
  email: string;
  client: ApiClient;
  save(caseId: string, drafts: Draft[]): Promise<SyncedRecord[]>;
}

export function openSession(workplace: Workplace, signIn: SignIn): Session {
  const { user, email } = signIn;
  return {
    ...workplace,
    user,
    email,
    client: workplace.senders.clientOf(signIn),
    save: (caseId, drafts) => workplace.saveAs(user, caseId, drafts),
  };
}
