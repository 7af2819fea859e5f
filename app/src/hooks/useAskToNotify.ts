import { useEffect, useEffectEvent } from 'react';
import { useLiftRingObstacles } from './queries/useRingObstacles';
import { useChangePreferences, usePreference } from './usePreference';

/** Asks for permission at the phone's first case, whether she or a colleague created it. */
export function useAskToNotify(hasCase: boolean): void {
  const { askPermission } = useLiftRingObstacles();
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
