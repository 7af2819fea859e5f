import { useClockPrompts } from '@components/clock/useClockSheets';
import { ErrorBoundary } from '@components/ErrorBoundary';
import { ErrorScreen } from '@components/ErrorScreen';
import { Screen } from '@components/ui/Screen';
import { Skeleton } from '@components/ui/Skeleton';
import { QueryScope } from '@context/QueryScope';
import { SessionContext } from '@context/SessionContext';
import { errorCodeOf } from '@errors/AppError';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useAuth } from '@hooks/useAuth';
import { useAutoSync } from '@hooks/useAutoSync';
import { useWatchClock } from '@hooks/useClock';
import { useErrorLog } from '@hooks/useErrorLog';
import { useLocale } from '@hooks/useLocale';
import { usePlanOnPermission } from '@hooks/usePlanOnPermission';
import { usePractice } from '@hooks/usePractice';
import { useStartUp } from '@hooks/useStartUp';
import { useWarningFeedback } from '@hooks/useWarningFeedback';
import { DamagedKeyScreen } from '@screens/signIn/DamagedKeyScreen';
import { UnreadableSecretError } from '@services/keystore';
import { InPractice } from './InPractice';
import { LockCover } from './LockCover';
import { NavigationRoot } from './NavigationRoot';
import { RecorderProvider } from './RecorderProvider';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useTappedCase, type TappedCase } from './useOpenTappedCase';
import { useReopenForms } from './useReopenForms';

/** Its own component, so that a sync or a save does not render the navigators again. */
function BackgroundTasks() {
  const { data: labours } = useActiveLabours();
  useAutoSync();
  useWarningFeedback(labours);
  useWatchClock();
  useClockPrompts();
  usePlanOnPermission();
  return null;
}

/** Sync and reminders are outside this boundary, so they keep running after a crash. */
function SignedInScreens({ tappedCase }: { tappedCase?: TappedCase }) {
  const errorLog = useErrorLog();
  const reopenForms = useReopenForms();
  return (
    <ErrorBoundary errorLog={errorLog}>
      <RecorderProvider>
        <NavigationRoot tappedCase={tappedCase} onReady={reopenForms}>
          <SignedInNavigator />
        </NavigationRoot>
      </RecorderProvider>
    </ErrorBoundary>
  );
}

function Screens() {
  const { session } = useAuth();
  const { ward } = usePractice();
  const tappedCase = useTappedCase();

  if (!session) {
    return (
      <NavigationRoot>
        <SignedOutNavigator />
      </NavigationRoot>
    );
  }
  return (
    <SessionContext key={session.user.id} value={session}>
      <QueryScope>
        <BackgroundTasks />
        {ward ? (
          <InPractice ward={ward} tappedCaseId={tappedCase.caseId}>
            <SignedInScreens />
          </InPractice>
        ) : (
          <SignedInScreens tappedCase={tappedCase} />
        )}
      </QueryScope>
    </SessionContext>
  );
}

export function AppNavigator() {
  const startUp = useStartUp();
  const { words } = useLocale();

  if (startUp.error instanceof UnreadableSecretError) {
    return <DamagedKeyScreen onRetry={startUp.refetch} />;
  }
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
        <Skeleton />
      </Screen>
    );
  }
  return (
    <LockCover>
      <Screens />
    </LockCover>
  );
}
