import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useMissingPermissions } from './queries/useReminderPermissions';
import { useChangePreferences, usePreference } from './usePreference';
import { useServices } from './useServices';

/** Asks for permission at the phone's first case, whether it was created here or synced. */
export function useAskToNotify(hasCase: boolean): void {
  const { reminders } = useServices();
  const { refetch } = useMissingPermissions();
  const { mutate: askPermission } = useMutation({
    mutationFn: () => reminders.permission(),
    onSuccess: () => refetch(),
  });
  const changePreferences = useChangePreferences();
  const hasAsked = usePreference('hasSetUpRinging');
  const shouldAsk = hasCase && !hasAsked;

  const ask = useEffectEvent(() => {
    askPermission();
    changePreferences({ hasSetUpRinging: true });
  });
  useEffect(() => {
    if (shouldAsk) {
      ask();
    }
  }, [shouldAsk]);
}
