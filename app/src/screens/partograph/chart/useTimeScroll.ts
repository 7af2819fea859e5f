import { useMemo, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, type ScrollView } from 'react-native';
import { timeAt, xOf, type Axis } from '@chart/axis';
import { useTextScale } from '@hooks/useTextScale';

/** Android draws each Svg into one bitmap, and a very wide one crashes. */
export const TILE_WIDTH = 1100;

/** Enough for the zoom buttons, and for the name of a line that starts at the focused time. */
const LEAST_ROOM_AHEAD = 72;

/** How far across the view the focused time sits. Most readings lie before it. */
export function focusXOf(viewWidth: number): number {
  return viewWidth - Math.max(LEAST_ROOM_AHEAD, viewWidth / 5);
}

/** The time to focus on, so that `time` lies in the middle of the view. */
export function focusToCentre(axis: Axis, viewWidth: number, time: number): number {
  return timeAt(axis, xOf(axis, time) - viewWidth / 2 + focusXOf(viewWidth));
}

/** Sideways scrolling that keeps its place in time when the chart is zoomed. */
export function useTimeScroll(axis: Axis, viewWidth: number, openAt: number) {
  const scale = useTextScale();
  const scrollView = useRef<ScrollView>(null);
  const [offset] = useState(() => new Animated.Value(0));
  const offsetOf = (time: number) => Math.max(0, xOf(axis, time) - focusXOf(viewWidth)) * scale;
  const [firstTile, setFirstTile] = useState(() => Math.floor(offsetOf(openAt) / TILE_WIDTH));
  const focus = useRef({ time: openAt, axis });

  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: true,
        listener({ nativeEvent: { contentOffset } }) {
          // Until the new width is laid out, an offset still belongs to the old axis.
          if (focus.current.axis === axis) {
            focus.current.time = timeAt(axis, contentOffset.x / scale + focusXOf(viewWidth));
          }
          setFirstTile(Math.max(0, Math.floor(contentOffset.x / TILE_WIDTH)));
        },
      }),
    [offset, axis, viewWidth, scale],
  );

  function scrollTo(time = focus.current.time): void {
    focus.current = { time, axis };
    scrollView.current?.scrollTo({ x: offsetOf(time), animated: false });
  }

  return { scrollView, offset, firstTile, onScroll, scrollTo };
}
