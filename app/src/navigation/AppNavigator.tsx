import { CrashBoundary } from '@components/CrashBoundary';
import { Loaded } from '@components/ui/Loaded';
import { Screen } from '@components/ui/Screen';
import { QueryScope } from '@context/QueryScope';
import { WardContext } from '@context/WardContext';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useAskToNotify } from '@hooks/useAskToNotify';
import { useKeepReminders } from '@hooks/useKeepReminders';
import { useKeepSynced } from '@hooks/useKeepSynced';
import { useSession } from '@hooks/useSession';
import { useStartUp } from '@hooks/useStartUp';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Its own component, so that a sync or a save does not render the navigators again. */
function Upkeep() {
  const { data: labours } = useActiveLabours();
  useKeepSynced();
  useKeepReminders(labours);
  useAskToNotify(Boolean(labours?.length));
  return null;
}

export function AppNavigator() {
  const startUp = useStartUp();
  const { ward, credentials } = useSession();

  if (!startUp.data) {
    return (
      <Screen>
        <Loaded query={startUp}>{() => null}</Loaded>
      </Screen>
    );
  }
  if (!ward) {
    return (
      <NavigationRoot>
        <SignedOutNavigator />
      </NavigationRoot>
    );
  }
  return (
    <WardContext key={credentials?.refreshToken} value={ward}>
      <QueryScope>
        <Upkeep />
        <CrashBoundary>
          <NavigationRoot opensReminders>
            <SignedInNavigator />
          </NavigationRoot>
        </CrashBoundary>
      </QueryScope>
    </WardContext>
  );
}
