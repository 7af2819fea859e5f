import { StyleSheet, type Animated, type ViewStyle } from 'react-native';
import { space } from '@theme/metrics';
import type { Column } from './tableColumns';

/** What the heading and every row share, so that they line up. */
export interface TableLayout {
  columns: Column[];
  timeWidth: number;
  viewWidth: number;
  /** Holds a part at the left edge while the columns scroll under it. */
  pinned: Animated.WithAnimatedObject<ViewStyle>;
}

/** Less than other touch targets, so that ten rounds fit a small phone. A tap only shows details. */
const ROW_HEIGHT = 36;

export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  pinned: { flexDirection: 'row', zIndex: 1 },
  cell: { minHeight: ROW_HEIGHT, justifyContent: 'center', borderRightWidth: 1 },
  wideCell: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
