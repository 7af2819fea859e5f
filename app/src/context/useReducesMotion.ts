import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppContext } from './AppContext';

/** The phone's setting. Nothing moves until it is known. */
export function useReducesMotion(): boolean {
  const { errorLog } = useAppContext();
  const [reducesMotion, setReducesMotion] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled()
      .then(setReducesMotion)
      .catch((error: unknown) => errorLog.record('accessibility', error));
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducesMotion);
    return () => listener.remove();
  }, [errorLog]);

  return reducesMotion;
}
