import type { Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps, type ListRenderItem } from 'react-native';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';

interface Props<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList>;
  renderItem: ListRenderItem<Item>;
  gap?: number;
}

/**
 * A page of cards, of which only those near the view are mounted. Each gap lies inside a cell,
 * because FlatList mounts every later card when the end of its window falls between two cells.
 */
export function CardList<Item>({
  renderItem,
  gap = space.md,
  contentContainerStyle,
  ...props
}: Props<Item>) {
  return (
    <FlatList
      {...props}
      renderItem={(cell) => (
        <View style={cell.index > 0 && { paddingTop: gap }}>{renderItem(cell)}</View>
      )}
      ListHeaderComponentStyle={{ marginBottom: gap }}
      ListFooterComponentStyle={{ marginTop: gap }}
      contentContainerStyle={[layout.column, layout.page, styles.noGap, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ noGap: { gap: 0 } });
