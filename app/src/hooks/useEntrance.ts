import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from './useTheme';

/** Goes from 0 to 1 when the component appears. Undefined if the phone then reduces motion. */
export function useEntrance(duration: number): Animated.Value | undefined {
  const { reducesMotion } = useTheme();
  const [progress] = useState(() => (reducesMotion ? undefined : new Animated.Value(0)));

  useEffect(() => {
    if (!progress) {
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, duration]);

  return progress;
}
