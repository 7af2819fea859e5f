import { useEffect, useEffectEvent, useState } from 'react';
import { useSheetRoute } from '@hooks/queries/useSheetRoute';
import { useUnsavedEdits } from '@hooks/queries/useUnsavedEdits';
import { useOverlays } from '@hooks/useOverlays';
import type { InputValues } from '@observations/inputs';
import type { EntryFlow } from '../steps';

/**
 * Keeps what she enters for a new note or drug on the phone, so that its sheet comes back if the
 * app is ended. A reading is not kept, since it is a few taps and soon stale.
 */
export function useUnsavedEntry(caseId: string, flow: EntryFlow) {
  const { showError } = useOverlays();
  const keptKind = flow === 'note' || flow === 'drug' ? flow : undefined;
  const id = `${keptKind}/${caseId}`;
  const route = useSheetRoute(caseId, keptKind ? { id, kind: keptKind } : undefined);
  const copy = useUnsavedEdits(id, route);
  const [restored, setRestored] = useState<InputValues>();

  function keep(values: InputValues): void {
    if (keptKind) {
      const filled = Object.entries(values).filter(([, value]) => value);
      copy.replace(filled.map(([path, to]) => ({ path, from: '', to })));
    }
  }

  const restore = useEffectEvent(async () => {
    const edits = await copy.take();
    if (edits.length > 0) {
      const values = Object.fromEntries(edits.map(({ path, to }) => [path, String(to)]));
      setRestored(values);
      keep(values);
    }
  });

  useEffect(() => {
    if (keptKind) {
      restore().catch(showError);
    }
  }, [keptKind, showError]);

  return {
    restored,
    keep,
    /** Call it once the entry is saved or discarded. */
    forget(): void {
      setRestored(undefined);
      keep({});
    },
  };
}
