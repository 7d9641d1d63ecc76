import type { ReactNode } from 'react';
import { Box, Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Figures, Text } from '../../ui/Text';

interface LineupRowProps {
  /** The slot number, "P" for the pitcher, or "F" for a fielder who does not bat. */
  marker: string;
  label: string;
  playerName: string | null;
  /** Shown if `playerName` is null. */
  emptyText: string;
  /** Describes the row's unsaved change. Null if it has none. */
  changeNote: string | null;
  trailing?: ReactNode;
  onPress: () => void;
}

export function LineupRow(props: LineupRowProps) {
  const { marker, label, playerName, emptyText, changeNote, trailing, onPress } = props;
  return (
    <Row
      paddingHorizontal="m"
      paddingVertical="xxs"
      borderTopWidth={1}
      borderColor="line"
      backgroundColor={changeNote ? 'accentSoft' : 'surface'}
    >
      <Tappable
        label={`${label}: ${playerName ?? emptyText}`}
        accessibilityHint={changeNote ?? undefined}
        onPress={onPress}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="s"
      >
        <Figures variant="heading" color="primaryInk" textAlign="center" minWidth={24}>
          {marker}
        </Figures>
        <Box flex={1}>
          <Text variant={playerName ? 'strong' : 'body'} color={playerName ? 'ink' : 'muted'}>
            {playerName ?? emptyText}
          </Text>
          {!!changeNote && (
            <Text variant="smallStrong" color="accentInk">
              {changeNote}
            </Text>
          )}
        </Box>
        <Icon name="swap" color="muted" size={18} />
      </Tappable>
      <Box minWidth={60}>{trailing}</Box>
    </Row>
  );
}
