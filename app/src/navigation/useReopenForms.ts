import { useRef } from 'react';
import { useSession } from '@context/SessionContext';
import { readLabourOutline } from '@db/readLabour';
import { readUnsavedScreens, type FormRoute } from '@db/unsavedForms';
import { useOverlays } from '@hooks/useOverlays';
import type { Navigation } from './showCase';

/** Opens the forms that she left half filled. It does so once, and not again after a crash. */
export function useReopenForms(): (navigation: Navigation) => void {
  const { db, user } = useSession();
  const { showError } = useOverlays();
  const hasRun = useRef(false);

  /** A case's form lies on its partograph, as when she opened it. */
  async function routesTo(route: FormRoute): Promise<FormRoute[]> {
    const caseId = route.params?.caseId;
    if (caseId === undefined) {
      return [route];
    }
    if (!(await readLabourOutline(db, caseId))) {
      return [];
    }
    if (route.name === 'Partograph') {
      return [route];
    }
    return [{ name: 'Partograph', params: { caseId } }, route];
  }

  async function reopen(navigation: Navigation): Promise<void> {
    const reopened: FormRoute[] = [];
    for (const route of await readUnsavedScreens(db, user.id)) {
      // A coordinator's screens go with her role, and one unknown route would void the whole reset.
      if (navigation.getRootState()?.routeNames.includes(route.name)) {
        reopened.push(...(await routesTo(route)));
      }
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
