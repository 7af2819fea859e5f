import { useRef } from 'react';
import {
  useCompetingGestures,
  useNativeGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from '@chart/shapes';

/** A few fixed steps, so that a pinch redraws the chart a few times and not on every frame. */
export const ZOOMS = [0.75, 1, 1.5, 2, 3];

/** As in gesture-handler's own ScrollView. A new object would be sent to native code at each render. */
const SCROLL_GESTURE = { disallowInterruption: true, shouldCancelWhenOutside: false };

function nearestZoom(wanted: number): number {
  return ZOOMS.reduce((best, zoom) =>
    Math.abs(zoom - wanted) < Math.abs(best - wanted) ? zoom : best,
  );
}

export function useChartGestures(
  zoom: number,
  onZoom: (zoom: number) => void,
  onTap: (point: Point) => void,
) {
  const zoomAtStart = useRef(zoom);
  const usedTwoFingers = useRef(false);

  // On Android a plain scroll view takes the touch as soon as a finger moves, which cancels a pinch.
  const scrollDown = useNativeGesture(SCROLL_GESTURE);
  const scrollAcross = useNativeGesture(SCROLL_GESTURE);
  const pinch = usePinchGesture({
    simultaneousWith: [scrollDown, scrollAcross],
    onActivate() {
      zoomAtStart.current = zoom;
    },
    onUpdate: ({ scale }) => onZoom(nearestZoom(zoomAtStart.current * scale)),
  });
  const tap = useTapGesture({
    maxDistance: 12,
    // A small pinch ends as a tap too.
    onTouchesDown({ numberOfTouches }) {
      usedTwoFingers.current = numberOfTouches > 1;
    },
    onActivate({ x, y }) {
      if (!usedTwoFingers.current) {
        onTap({ x, y });
      }
    },
  });
  return { scrollDown, scrollAcross, pinchOrTap: useCompetingGestures(pinch, tap) };
}
