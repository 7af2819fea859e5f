import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '@context/SessionContext';
import type { Conflict } from '@db/localLabour';
import { dismissDenied } from '@db/outbox';
import { countUnsent } from '@db/readOutbox';
import { resolveConflict, type Choice } from '@db/resolveConflict';
import { caseIdOf } from '@lahira/domain';
import { useServices } from '../useServices';
import { refreshCases } from './refreshCases';

export function useOutboxActions() {
  const { db, sync } = useSession();
  const { now } = useServices();
  const queryClient = useQueryClient();

  return {
    async choose(conflict: Conflict, choice: Choice): Promise<void> {
      await resolveConflict(db, conflict, choice, now());
      await refreshCases(queryClient, [caseIdOf(conflict.mine)]);
      sync.syncNow();
    },
    async dismiss(caseId: string, writeId: string): Promise<void> {
      await dismissDenied(db, writeId);
      await refreshCases(queryClient, [caseId]);
    },
    /** Gives how many writes are still unsent afterwards. */
    async sendAll(): Promise<number> {
      await sync.syncNow();
      return countUnsent(db);
    },
  };
}
