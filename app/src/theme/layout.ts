import { StyleSheet } from 'react-native';
import { size, space } from './metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** Side by side, aligned at the top. */
  columns: { flexDirection: 'row', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.sm },
  /** Keeps lines readable on a tablet or a phone turned sideways. */
  column: { width: '100%', maxWidth: size.widestColumn, alignSelf: 'center' },
  page: { padding: space.gutter, paddingTop: space.sm, gap: space.md, flexGrow: 1 },
});
