import { useNavigation } from '@react-navigation/native';
import { useHasUnknownRecords } from '@hooks/queries/useHasUnknownRecords';
import { useUndecidedCount } from '@hooks/queries/useUndecidedCount';
import { useHasLapsed } from '@hooks/useHasLapsed';
import { useLocale } from '@hooks/useLocale';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { ClockBanner } from './clock/ClockBanner';
import { EndedSignInNotice } from './EndedSignInNotice';
import { Strip } from './ui/Strip';

/** Whatever she should know about the connection, the clock and entries that need her decision. */
export function SyncBanner() {
  const { navigate } = useNavigation();
  const { words } = useLocale();
  const failure = useSyncStatus('failure');
  const isOffline = !useSyncStatus('isOnline') || failure === 'unreachable';
  const hasLapsed = useHasLapsed();
  const undecided = useUndecidedCount();
  const needsUpdate = useHasUnknownRecords();
  const isFailing = !isOffline && failure !== undefined && failure !== 'unauthorized';

  return (
    <>
      {undecided > 0 && (
        <Strip
          icon="conflict"
          message={words.sync.needsYou(undecided)}
          onPress={() => navigate('SyncStatus')}
        />
      )}
      <EndedSignInNotice />
      {hasLapsed && (
        <Strip
          icon="denied"
          message={words.errors.unauthorized}
          onPress={() => navigate('SignInAgain')}
        />
      )}
      {needsUpdate && <Strip icon="notice" message={words.common.updateApp} />}
      <ClockBanner />
      {isOffline && <Strip icon="offline" variant="inverse" message={words.sync.offline} />}
      {isFailing && <Strip icon="sync" variant="inverse" message={words.sync.failing} />}
    </>
  );
}
