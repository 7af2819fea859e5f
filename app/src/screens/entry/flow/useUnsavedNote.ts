import { useEffect, useEffectEvent, useState } from 'react';
import { useUnsavedEdits } from '@hooks/queries/useUnsavedEdits';
import { useOverlays } from '@hooks/useOverlays';
import type { InputValues } from '@observations/inputs';
import type { EntryFlow } from '../steps';

/**
 * Keeps a new note's text on the phone, and puts it back in her next note for that woman.
 * A reading or a drug is not kept, since an old value could be saved as a new one.
 */
export function useUnsavedNote(caseId: string, flow: EntryFlow) {
  const { showError } = useOverlays();
  const copy = useUnsavedEdits(`note/${caseId}`);
  const [restored, setRestored] = useState<InputValues>();
  const isNote = flow === 'note';

  function keep({ text }: InputValues): void {
    if (isNote) {
      copy.replace(text ? [{ path: 'text', from: '', to: text }] : []);
    }
  }

  const restore = useEffectEvent(async () => {
    const [edit] = await copy.take();
    if (edit) {
      const values = { text: String(edit.to) };
      setRestored(values);
      keep(values);
    }
  });

  useEffect(() => {
    if (isNote) {
      restore().catch(showError);
    }
  }, [isNote, showError]);

  return {
    restored,
    keep,
    /** Call it once the note is saved or discarded. */
    forget(): void {
      setRestored(undefined);
      keep({});
    },
  };
}
