import { useEffect, useEffectEvent } from 'react';
import { useRequestPermission } from './queries/useReminderPermissions';
import { useChangePreferences, usePreference } from './usePreference';

/** Asks for permission at the phone's first case, whether it was created here or synced. */
export function useAskToNotify(hasCase: boolean): void {
  const { askPermission } = useRequestPermission();
  const changePreferences = useChangePreferences();
  const hasAsked = usePreference('hasAskedToNotify');
  const shouldAsk = hasCase && !hasAsked;

  const ask = useEffectEvent(() => {
    askPermission();
    changePreferences({ hasAskedToNotify: true });
  });
  useEffect(() => {
    if (shouldAsk) {
      ask();
    }
  }, [shouldAsk]);
}
