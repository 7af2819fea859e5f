import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useEntrance } from '@hooks/useEntrance';

/** Shorter than it takes to move a thumb to the sheet. */
const DURATION = 180;
const DISTANCE = 240;

const EntranceContext = createContext<Animated.Value | undefined>(undefined);

/** Times one slide for all the sheets inside it, so that the next step of a round stands still. */
export function SheetSlide({ children }: PropsWithChildren) {
  return <EntranceContext value={useEntrance(DURATION)}>{children}</EntranceContext>;
}

export function SlidingView({ style, ...props }: ViewProps) {
  const entrance = useContext(EntranceContext);
  const translateY = useMemo(
    () => entrance?.interpolate({ inputRange: [0, 1], outputRange: [DISTANCE, 0] }),
    [entrance],
  );
  return (
    <Animated.View style={[style, translateY && { transform: [{ translateY }] }]} {...props} />
  );
}
