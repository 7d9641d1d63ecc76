import { useCallback, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ordinal } from '../../baseball/format';
import type { AppearanceGroup, HalfInningGroup } from '../../baseball/report/play-by-play';
import type { EventId } from '../../baseball/scoring/events';
import { Button } from '../../ui/Button';
import { pageStyle } from '../../ui/Screen';
import { AppearanceRow } from './AppearanceRow';
import { HalfInningHeader } from './HalfInningHeader';

const ROWS_PER_VIEWPORT = 16;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

const styles = StyleSheet.create({ content: { maxWidth: 940, paddingTop: 0 } });

type ListItem = { key: string; inning: number } & (
  { type: 'header'; group: HalfInningGroup } | { type: 'appearance'; appearance: AppearanceGroup }
);

function createListItems(group: HalfInningGroup): ListItem[] {
  const { frame, inning } = group;
  const appearances = group.appearances.map((appearance): ListItem => ({
    type: 'appearance',
    key: appearance.key,
    inning,
    appearance,
  }));
  return [{ type: 'header', key: String(frame), inning, group }, ...appearances];
}

interface PlayListProps {
  groups: readonly HalfInningGroup[];
  firstInning: number;
  /** The key of the plate appearance to scroll into view on mount. */
  initialKey?: string;
  /** Must be referentially stable: FlatList rejects a changed viewability callback. */
  onVisibleInningsChange: (innings: number[]) => void;
  onShowAppearance: (appearance: AppearanceGroup) => void;
  onOpen: (key: string) => void;
  onInsertBefore: (eventId: EventId) => void;
}

/**
 * Lists the game from `firstInning` on. Row heights vary and FlatList cannot scroll to a row that it
 * has not measured, so the caller jumps by remounting the list with another `firstInning`.
 */
export function PlayList({
  groups,
  firstInning,
  initialKey,
  onVisibleInningsChange,
  onShowAppearance,
  ...rowCallbacks
}: PlayListProps) {
  const list = useRef<FlatList<ListItem>>(null);
  const hasScrolled = useRef(false);
  const items = groups.filter(({ inning }) => inning >= firstInning).flatMap(createListItems);
  const initialIndex = items.findIndex(({ key }) => key === initialKey);
  const previous = groups.findLast(({ inning }) => inning < firstInning)?.appearances.at(-1);

  function scrollToInitialIndex() {
    list.current?.scrollToIndex({ index: initialIndex, viewPosition: 0.5, animated: false });
  }

  function handleContentSizeChange() {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    if (initialIndex >= 0) requestAnimationFrame(scrollToInitialIndex);
  }

  const handleViewableItemsChange = useCallback(
    ({ viewableItems }: { viewableItems: { item: ListItem }[] }) =>
      onVisibleInningsChange(viewableItems.map(({ item }) => item.inning)),
    [onVisibleInningsChange],
  );

  return (
    <FlatList
      ref={list}
      aria-label="Play-by-play"
      role="group"
      data={items}
      initialNumToRender={initialIndex + ROWS_PER_VIEWPORT}
      windowSize={5}
      contentContainerStyle={[pageStyle, styles.content]}
      onContentSizeChange={handleContentSizeChange}
      onScrollToIndexFailed={() => requestAnimationFrame(scrollToInitialIndex)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChange}
      ListHeaderComponent={
        previous && (
          <Button
            label={`Show the ${ordinal(previous.inning)} inning`}
            icon="up"
            marginTop="m"
            onPress={() => onShowAppearance(previous)}
          />
        )
      }
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <HalfInningHeader group={item.group} />
        ) : (
          <AppearanceRow appearance={item.appearance} {...rowCallbacks} />
        )
      }
    />
  );
}
