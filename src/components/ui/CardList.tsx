import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { CardSlice } from './Card';
import { pageStyles } from './layout';

interface CardListProps<T> {
  items: readonly T[];
  keyOf: (item: T, index: number) => string;
  renderRow: (item: T) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A screen's whole content as one card of virtualized rows. Its `Screen` must not scroll. */
export function CardList<T>({ items, keyOf, renderRow, header, empty }: CardListProps<T>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
      // A keyboard can then scroll it even when no row can be pressed.
      tabIndex={0}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
