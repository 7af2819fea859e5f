import { isSameValue } from '@lahira/domain';
import { useRef, useState } from 'react';
import { useSession } from '@context/SessionContext';
import {
  deleteUnsavedForm,
  readUnsavedEdits,
  storeUnsavedForm,
  type FormEdit,
  type FormRoute,
} from '@db/unsavedForms';
import { useErrorLog } from '@hooks/useErrorLog';
import { createQueue } from '@utils/createQueue';

/** The database's copy of what she has typed in one form. */
export function useUnsavedEdits(id: string, route?: FormRoute) {
  const { db, user } = useSession();
  const errorLog = useErrorLog();
  const [enqueue] = useState(createQueue);
  const latest = useRef<FormEdit[]>([]);
  const latestRoute = useRef(route);
  const written = useRef<FormEdit[]>([]);

  /** The keys that she presses during one write all go in the next. */
  async function writeLatest(): Promise<void> {
    const edits = latest.current;
    if (isSameValue(edits, written.current)) {
      return;
    }
    if (edits.length > 0) {
      await storeUnsavedForm(db, user.id, { id, route: latestRoute.current, edits });
    } else {
      await deleteUnsavedForm(db, user.id, id);
    }
    written.current = edits;
  }

  const logFailure = (error: unknown) => errorLog.record('unsaved form', error);

  return {
    latest: () => latest.current,

    /** Reads the copy and deletes it, so that values which crash the form do so only once. */
    async take(): Promise<FormEdit[]> {
      const edits = await readUnsavedEdits(db, user.id, id);
      if (edits.length > 0) {
        await deleteUnsavedForm(db, user.id, id).catch(logFailure);
      }
      return edits;
    },

    replace(edits: FormEdit[]): void {
      latest.current = edits;
      latestRoute.current = route;
      enqueue(writeLatest).catch(logFailure);
    },
  };
}
