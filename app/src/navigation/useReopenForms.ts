import { useRef } from 'react';
import { useSession } from '@context/SessionContext';
import { readLabour } from '@db/readLabour';
import { deleteUnsavedForm, readUnsavedScreens, type FormRoute } from '@db/unsavedForms';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import type { Routes } from './routes';
import type { Navigation } from './showCase';

const NEED_AN_OPEN_CASE: string[] = [
  'EditCase',
  'Identity',
  'Birth',
  'DeliveryNotes',
  'CloseCase',
] satisfies (keyof Routes)[];

/** Opens the forms that she left half filled. It does so once, and not again after a crash. */
export function useReopenForms(): (navigation: Navigation) => void {
  const { db, user } = useSession();
  const { words } = useLocale();
  const { showToast, showError } = useOverlays();
  const hasRun = useRef(false);

  /** A case's form lies on its partograph, as when she opened it. */
  async function routesTo(id: string, route: FormRoute): Promise<FormRoute[]> {
    const caseId = route.params?.caseId;
    if (caseId === undefined) {
      return [route];
    }
    const labour = await readLabour(db, caseId);
    if (!labour) {
      return [];
    }
    if (labour.outcome && NEED_AN_OPEN_CASE.includes(route.name)) {
      await deleteUnsavedForm(db, user.id, id);
      showToast(words.unsavedForm.caseClosed);
      return [];
    }
    return [{ name: 'Partograph', params: { caseId } }, route];
  }

  async function reopen(navigation: Navigation): Promise<void> {
    const reopened: FormRoute[] = [];
    for (const { id, route } of await readUnsavedScreens(db, user.id)) {
      reopened.push(...(await routesTo(id, route)));
    }
    if (reopened.length > 0) {
      const shown = navigation.getRootState()?.routes ?? [];
      // The case of a tapped reminder may already be open, and stays on top.
      const routes: FormRoute[] = [...shown.slice(0, 1), ...reopened, ...shown.slice(1)];
      navigation.resetRoot({ index: routes.length - 1, routes });
    }
  }

  return (navigation) => {
    if (!hasRun.current) {
      hasRun.current = true;
      reopen(navigation).catch(showError);
    }
  };
}
