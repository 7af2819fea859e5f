import { useStore } from 'zustand';
import { Strip } from '@components/ui/Strip';
import { useSession } from '@context/SessionContext';
import { useMissingPermissions } from '@hooks/queries/useReminderPermissions';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useChangePreferences, usePreference } from '@hooks/usePreference';
import { RingingSetUpSheet } from './RingingSetUpSheet';

/** Says why this phone will not ring, or will ring late. A tap starts to put that right. */
export function NotRingingStrip() {
  const { reminders: words } = useLocale().words;
  const { reminders } = useSession();
  const { openSheet } = useOverlays();
  const { data: missingPermissions = [] } = useMissingPermissions();
  const hasFailed = useStore(reminders.status, (status) => status.hasFailed);
  const isOn = usePreference('remindersOn');
  const changePreferences = useChangePreferences();
  const [firstMissing] = missingPermissions;

  if (!isOn) {
    const switchOn = () => changePreferences({ remindersOn: true });
    return <Strip icon="silent" message={words.switchedOff} onPress={switchOn} />;
  }
  if (hasFailed) {
    return <Strip icon="silent" message={words.failed} onPress={() => reminders.plan()} />;
  }
  if (firstMissing) {
    const setUp = () =>
      openSheet((close) => <RingingSetUpSheet steps={missingPermissions} close={close} />);
    return <Strip icon="silent" message={words[firstMissing]} onPress={setUp} />;
  }
  return null;
}
