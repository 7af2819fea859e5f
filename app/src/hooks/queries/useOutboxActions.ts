import { caseIdOf, type Choice, type Conflict, type Labour } from '@lahira/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '@context/SessionContext';
import { dismissDenied } from '@db/outbox';
import type { QueuedWrite } from '@db/readOutbox';
import { resolveConflict } from '@db/resolveConflict';
import { canSendAgain, sendAgain } from '@db/sendAgain';
import { useServices } from '../useServices';
import { refreshCases } from './refreshCases';

export function useOutboxActions() {
  const { db, sync, reminders, user } = useSession();
  const { now } = useServices();
  const queryClient = useQueryClient();

  function showChange(caseId: string): Promise<void> {
    reminders.plan([caseId]);
    return refreshCases(queryClient, [caseId]);
  }

  return {
    async choose(conflict: Conflict, choice: Choice): Promise<void> {
      await resolveConflict(db, conflict, choice, now(), user.id);
      await showChange(caseIdOf(conflict.mine));
      sync.syncNow();
    },
    async dismiss(denied: QueuedWrite): Promise<void> {
      await dismissDenied(db, denied);
      await showChange(caseIdOf(denied.copy));
    },
    canSendAgain,
    async sendAgain(denied: QueuedWrite, labour: Labour): Promise<void> {
      await sendAgain(db, denied, labour, now(), user.id);
      await showChange(labour.case.id);
      sync.syncNow();
    },
  };
}
