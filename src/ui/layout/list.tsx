import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SPACE } from '../theme';
import { ROW_HEIGHT } from './group';

interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  render: (item: Item) => ReactNode;
  itemHeight?: number;
  columns?: number;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** A virtualised list. */
export function List<Item>({
  items,
  getKey,
  render,
  itemHeight = ROW_HEIGHT,
  columns,
  header,
  footer,
  empty,
}: ListProps<Item>): ReactNode {
  return (
    <LegendList
      data={items}
      extraData={render}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: SPACE.gap, paddingRight: columns && SPACE.gap }}>{render(item)}</View>
      )}
      estimatedItemSize={itemHeight + SPACE.gap}
      numColumns={columns}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      {...(Platform.OS !== 'web' && { keyboardShouldPersistTaps: 'handled' })}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && { paddingBottom: SPACE.s }}
      ListFooterComponent={footer}
      ListFooterComponentStyle={footer && { paddingTop: SPACE.m }}
      ListEmptyComponent={empty}
      style={{ flex: 1, marginBottom: SPACE.gap }}
      contentContainerStyle={{ paddingLeft: SPACE.m, paddingRight: SPACE.m, paddingBottom: SPACE.m }}
    />
  );
}
