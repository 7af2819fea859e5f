import { useClockPrompts } from '@components/clock/useClockSheets';
import { ErrorBoundary } from '@components/ErrorBoundary';
import { ErrorScreen } from '@components/ErrorScreen';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { QueryScope } from '@context/QueryScope';
import { SessionContext } from '@context/SessionContext';
import { errorCodeOf } from '@errors/AppError';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useAskToNotify } from '@hooks/useAskToNotify';
import { useAuth } from '@hooks/useAuth';
import { useAutoSync } from '@hooks/useAutoSync';
import { useWatchClock } from '@hooks/useClock';
import { useErrorLog } from '@hooks/useErrorLog';
import { useLocale } from '@hooks/useLocale';
import { usePlanOnPermission } from '@hooks/usePlanOnPermission';
import { useStartUp } from '@hooks/useStartUp';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Its own component, so that a sync or a save does not render the navigators again. */
function BackgroundTasks() {
  const { data: labours } = useActiveLabours();
  useAutoSync();
  useWatchClock();
  useClockPrompts();
  usePlanOnPermission();
  useAskToNotify(Boolean(labours?.length));
  return null;
}

export function AppNavigator() {
  const startUp = useStartUp();
  const { session, credentials } = useAuth();
  const errorLog = useErrorLog();
  const { words } = useLocale();

  if (startUp.error) {
    return (
      <ErrorScreen
        title={words.common.loadFailed}
        message={words.errors[errorCodeOf(startUp.error)]}
        retryLabel={words.common.retry}
        onRetry={startUp.refetch}
      />
    );
  }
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
        {/* Sync and reminders are outside the boundary, so they keep running after a crash. */}
        <ErrorBoundary errorLog={errorLog}>
          <NavigationRoot opensReminders>
            <SignedInNavigator />
          </NavigationRoot>
        </ErrorBoundary>
      </QueryScope>
    </SessionContext>
  );
}
