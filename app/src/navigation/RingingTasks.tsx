import { useEffect, useSyncExternalStore } from 'react';
import { useErrorLog } from '@hooks/useErrorLog';
import { useIsForeground } from '@hooks/useIsForeground';
import { useIsBehindLock } from '@hooks/useLock';
import { useIsSheetOpen } from '@hooks/useOverlays';
import { usePreference } from '@hooks/usePreference';
import { useServices } from '@hooks/useServices';
import { RingingSetUp } from '@screens/ringing/RingingSetUp';
import { caseIdOfRoute, type Navigation } from './showCase';

/** What reminders need done as she moves between screens. It draws nothing. */
export function RingingTasks({ navigation }: { navigation: Navigation }) {
  const { reminders } = useServices();
  const errorLog = useErrorLog();
  const isSheetOpen = useIsSheetOpen();
  const isBehindLock = useIsBehindLock();
  const isInView = useIsForeground() && !isBehindLock;
  const route = useSyncExternalStore(
    (onChange) => navigation.addListener('state', onChange),
    () => navigation.getState()?.routes.at(-1),
  );
  const screenName = route?.name ?? 'Tabs';
  const caseId = caseIdOfRoute(route);
  const hasSetUpRinging = usePreference('hasSetUpRinging');
  const canInterrupt = isInView && !isSheetOpen && ['Tabs', 'Partograph'].includes(screenName);

  // Opening her case, or a sheet or screen in it, answers what is ringing for her.
  useEffect(() => {
    if (isInView && caseId !== undefined) {
      reminders.silence(caseId).catch((error: unknown) => errorLog.record('reminders', error));
    }
  }, [isInView, caseId, screenName, isSheetOpen, reminders, errorLog]);

  return hasSetUpRinging ? null : <RingingSetUp canInterrupt={canInterrupt} />;
}
