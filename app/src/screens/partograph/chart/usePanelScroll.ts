import { useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { PlacedPanel } from '@chart/drawPanels';
import { useTextScale } from '@hooks/useTextScale';

/** The chart's share of the screen's height, until it has been measured. */
const USUAL_SHARE = 0.7;

/** Scrolling down the panels. Those below the screen are not drawn until she first scrolls. */
export function usePanelScroll(panels: PlacedPanel[], openAt?: string) {
  const ref = useRef<ScrollView>(null);
  const hasOpened = useRef(false);
  const { height } = useSafeAreaFrame();
  const scale = useTextScale();
  const openY = panels.find(({ name }) => name === openAt)?.top ?? 0;
  const countWithin = (viewHeight: number) =>
    panels.filter(({ top }) => top < openY + viewHeight / scale).length;
  const [drawnCount, setDrawnCount] = useState(() => countWithin(height * USUAL_SHARE));
  const drawnPanels = useMemo(() => panels.slice(0, drawnCount), [panels, drawnCount]);

  const scrollViewProps = {
    ref,
    onScroll: () => setDrawnCount(panels.length),
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      setDrawnCount(Math.max(drawnCount, countWithin(nativeEvent.layout.height)));
    },
    onContentSizeChange() {
      if (!hasOpened.current) {
        hasOpened.current = true;
        ref.current?.scrollTo({ y: openY * scale, animated: false });
      }
    },
  };
  return { drawnPanels, scrollViewProps };
}
