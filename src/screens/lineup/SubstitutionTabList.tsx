import { ScrollView } from 'react-native';
import { Box } from '../../ui/Box';
import { MAX_FONT_SCALE, useLayout } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import type { SubstitutionTab } from './substitution-tabs';

const SIDEBAR_WIDTH = 184;
const NARROW_TAB_WIDTH = 104;

interface SubstitutionTabListProps {
  tabs: readonly SubstitutionTab[];
  selectedTab: SubstitutionTab;
  onSelect: (tab: SubstitutionTab) => void;
}

/** A sidebar, or wrapping rows above the panel in a narrow window. */
export function SubstitutionTabList({ tabs, selectedTab, onSelect }: SubstitutionTabListProps) {
  const { isNarrow, isShort, fontScale } = useLayout();

  const tabList = (
    <Box
      role="tablist"
      flexDirection={isNarrow ? 'row' : 'column'}
      flexWrap={isNarrow ? 'wrap' : 'nowrap'}
      gap="xs"
      padding="s"
      backgroundColor="board"
    >
      {tabs.map((tab) => {
        const isSelected = tab.title === selectedTab.title;
        return (
          <Tappable
            key={tab.title}
            role="tab"
            label={`${tab.title}: ${tab.detail}`}
            aria-selected={isSelected}
            onPress={isSelected ? undefined : () => onSelect(tab)}
            flexGrow={isNarrow ? 1 : 0}
            flexBasis={isNarrow ? NARROW_TAB_WIDTH : 'auto'}
            paddingHorizontal={isNarrow ? 's' : 'm'}
            paddingVertical={isNarrow || isShort ? 'xs' : 's'}
            borderRadius="m"
            backgroundColor={isSelected ? 'accent' : 'boardRaised'}
          >
            <Text
              variant={isNarrow || isShort ? 'tight' : 'heading'}
              color={isSelected ? 'onAccent' : 'onBoard'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {tab.title}
            </Text>
            <Text
              variant="small"
              color={isSelected ? 'onAccent' : 'onBoardMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {tab.detail}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );

  if (isNarrow) return tabList;
  return (
    <Box width={SIDEBAR_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)} backgroundColor="board">
      <ScrollView>{tabList}</ScrollView>
    </Box>
  );
}
