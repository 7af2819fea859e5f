import type { EntityRecord } from '@lahira/domain';
import { NavigationRouteContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';
import { useSession } from '@context/SessionContext';
import type { Draft } from '@db/saveDrafts';
import { undoDrafts } from '@db/undoDrafts';
import { useServices } from '@hooks/useServices';
import { formIdOf } from '@utils/formIdOf';
import { useLocale } from '../useLocale';
import { useOverlays } from '../useOverlays';
import { refreshLabour, refreshLists } from './refreshCases';
import { useFormStart } from './useFormStart';

export interface Saved {
  /** The record of the first draft, as it now stands. */
  first: EntityRecord;
  undo(): Promise<unknown>;
}

/** How a screen writes to a case. Each resolves once SQLite has it and the case's screens show it. */
export function useSave(caseId: string) {
  const session = useSession();
  const { feedback } = useServices();
  const queryClient = useQueryClient();
  const { showToast, showError } = useOverlays();
  const { words } = useLocale();
  const { begunAtVersion } = useFormStart(caseId);
  // A sheet has no route.
  const route = useContext(NavigationRouteContext);
  const formId = route ? formIdOf(route) : undefined;

  /** Leaves the sync to the caller, so that a round of sheets goes as one request. */
  async function store(...drafts: Draft[]): Promise<Saved> {
    const records = await session.save(
      caseId,
      drafts.map((draft) => ({ ...draft, begunAtVersion, formId })),
    );
    // Before the refresh, or it would cut short the buzz of a warning that this opens.
    feedback.buzz('saved');
    await refreshLabour(queryClient, caseId);
    // Her next tap need not wait for these.
    refreshLists(queryClient);
    const first = { entity: drafts[0]?.entity, record: records[0] } as EntityRecord;
    return { first, undo: () => save(...undoDrafts(drafts, records)) };
  }

  async function save(...drafts: Draft[]): Promise<Saved> {
    const saved = await store(...drafts);
    session.sync.syncNow();
    return saved;
  }

  function offerUndo(message: string, { undo }: Saved): void {
    showToast(message, () => undo().then(() => showToast(words.entry.undone), showError));
  }

  return { store, save, offerUndo };
}
