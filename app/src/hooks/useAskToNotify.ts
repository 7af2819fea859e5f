import { useEffect, useEffectEvent } from 'react';
import { useRequestPermission } from './queries/useReminderPermissions';
import { useChangePreferences, usePreference } from './usePreference';

/** Asks for permission at the phone's first case, whether she or a colleague created it. */
export function useAskToNotify(hasCase: boolean): void {
  const { askPermission } = useRequestPermission();
  const changePreferences = useChangePreferences();
  const hasAsked = usePreference('hasAskedToNotify');
  const isTime = hasCase && !hasAsked;

  const ask = useEffectEvent(() => {
    askPermission();
    changePreferences({ hasAskedToNotify: true });
  });
  useEffect(() => {
    if (isTime) {
      ask();
    }
  }, [isTime]);
}
