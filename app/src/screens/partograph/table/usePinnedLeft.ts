import { useMemo } from 'react';
import { Animated } from 'react-native';

/** A style that holds a view still while the scroll view that is given `onScroll` moves sideways. */
export function usePinnedLeft() {
  return useMemo(() => {
    const x = new Animated.Value(0);
    return {
      pinned: { transform: [{ translateX: x }] },
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: true,
      }),
    };
  }, []);
}
