import { ErrorBoundary } from '@components/ErrorBoundary';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { QueryScope } from '@context/QueryScope';
import { SessionContext } from '@context/SessionContext';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useAskToNotify } from '@hooks/useAskToNotify';
import { useScheduleReminders } from '@hooks/useScheduleReminders';
import { useAutoSync } from '@hooks/useAutoSync';
import { useAuth } from '@hooks/useAuth';
import { useStartUp } from '@hooks/useStartUp';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Its own component, so that a sync or a save does not render the navigators again. */
function BackgroundTasks() {
  const { data: labours } = useActiveLabours();
  useAutoSync();
  useScheduleReminders(labours);
  useAskToNotify(Boolean(labours?.length));
  return null;
}

export function AppNavigator() {
  const startUp = useStartUp();
  const { session, credentials } = useAuth();

  if (!startUp.data) {
    return (
      <Screen>
        <QueryView query={startUp}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (!session) {
    return (
      <NavigationRoot>
        <SignedOutNavigator />
      </NavigationRoot>
    );
  }
  return (
    <SessionContext key={credentials?.refreshToken} value={session}>
      <QueryScope>
        <BackgroundTasks />
        <ErrorBoundary>
          <NavigationRoot opensReminders>
            <SignedInNavigator />
          </NavigationRoot>
        </ErrorBoundary>
      </QueryScope>
    </SessionContext>
  );
}
