import { useEffect, useEffectEvent } from 'react';
import { useActiveLabours } from './queries/useLabours';
import { useLiftRingObstacles } from './queries/useRingObstacles';
import { useChangePreferences, usePreference } from './usePreference';

/** Asks for permission at the phone's first case, whether she or a colleague created it. */
export function useAskToNotify(): void {
  const { askPermission } = useLiftRingObstacles();
  const changePreferences = useChangePreferences();
  const hasAsked = usePreference('hasAskedToNotify');
  const isTime = Boolean(useActiveLabours().data?.length) && !hasAsked;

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
