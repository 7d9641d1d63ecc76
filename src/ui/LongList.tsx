import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ScrollViewProps } from 'react-native';

/** A full roster, so that a list of ordinary length renders in one pass. */
const INITIAL_ROW_COUNT = 25;
/** In window heights: the visible one, and three on each side. */
const WINDOW_SIZE = 7;

const NO_ITEMS: never[] = [];

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/**
 * A vertical scroll view that virtualises each `LongList` in `children`. It is an empty `FlatList`,
 * because React Native passes the scroll position to a nested list only from another list.
 */
export function LongListScrollView({
  children,
  ...props
}: ScrollViewProps & { children: ReactElement }) {
  return (
    <FlatList
      {...props}
      data={NO_ITEMS}
      // The footer, because a layout change in the header does not re-measure the nested lists.
      ListFooterComponent={children}
      ListFooterComponentStyle={styles.content}
      // Android's default would detach a focused text field that scrolls out of view.
      removeClippedSubviews={false}
    />
  );
}

/** Rows that are mounted only near the visible part of the enclosing `LongListScrollView`. */
export function LongList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      removeClippedSubviews={false}
      {...props}
    />
  );
}
