import type { HandoverFields } from '@lahira/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '@context/SessionContext';
import { useServices } from '@hooks/useServices';
import { refreshCases } from './refreshCases';

/** Saves a handover step for each of several women, and sends them together. */
export function useSaveHandovers(): (steps: HandoverFields[]) => Promise<void> {
  const session = useSession();
  const { feedback } = useServices();
  const queryClient = useQueryClient();

  return async (steps) => {
    try {
      for (const fields of steps) {
        await session.save(fields.caseId, [{ entity: 'handover', fields }]);
      }
      feedback.buzz('saved');
    } finally {
      // The steps before a failure are saved, so they must show and go too.
      await refreshCases(
        queryClient,
        steps.map(({ caseId }) => caseId),
      );
      session.sync.syncNow();
    }
  };
}
