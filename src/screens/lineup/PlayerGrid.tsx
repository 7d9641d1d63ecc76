import { fullName } from '../../baseball/player-names';
import type { PlayerId } from '../../baseball/vocabulary';
import { useNameOf, usePlayer } from '../../state/players';
import { Box, Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Jersey } from '../../ui/Jersey';
import { useLayout } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';

const TWO_COLUMN_MIN_WIDTH = 480;
const THREE_COLUMN_MIN_WIDTH = 960;

export interface PlayerOption {
  player: PlayerId;
  detail: string;
  /** The rule that choosing this player would break, or null. */
  violation: string | null;
}

interface PlayerTileProps {
  option: PlayerOption;
  onPress: () => void;
}

function PlayerTile({ option: { player: playerId, detail, violation }, onPress }: PlayerTileProps) {
  const player = usePlayer(playerId);
  const name = useNameOf(fullName)(playerId);
  return (
    <Tappable
      label={[name, detail, violation].filter(Boolean).join(', ')}
      onPress={onPress}
      flexGrow={1}
      flexDirection="row"
      alignItems="center"
      gap="s"
      padding="s"
      borderRadius="m"
      borderWidth={1}
      borderStyle={violation ? 'dashed' : 'solid'}
      borderColor="outline"
      backgroundColor="surface"
    >
      <Jersey number={player?.number ?? null} />
      <Box flex={1}>
        <Text variant="strong">{player?.name ?? name}</Text>
        {!!detail && <Text variant="small">{detail}</Text>}
        {!!violation && (
          <Row gap="xs">
            <Icon name="warning" color="dangerInk" size={14} />
            <Text variant="smallStrong" color="dangerInk" flex={1}>
              {violation}
            </Text>
          </Row>
        )}
      </Box>
    </Tappable>
  );
}

function useColumnCount(): number {
  const { width, fontScale } = useLayout();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= THREE_COLUMN_MIN_WIDTH) return 3;
  return scaledWidth >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

interface PlayerGridProps {
  title: string;
  options: readonly PlayerOption[];
  maxColumnCount?: number;
  onChoose: (option: PlayerOption) => void;
}

/** A titled grid of players. Renders nothing if `options` is empty. */
export function PlayerGrid({ title, options, maxColumnCount = 3, onChoose }: PlayerGridProps) {
  const columnCount = Math.min(useColumnCount(), maxColumnCount);
  if (options.length === 0) return null;
  return (
    <Box role="group" aria-label={title} gap="xs">
      <Text variant="label" paddingHorizontal="xxs">
        {title}
      </Text>
      <Box flexDirection="row" flexWrap="wrap">
        {options.map((option) => (
          <Box key={option.player} width={`${Math.floor(1000 / columnCount) / 10}%`} padding="xxs">
            <PlayerTile option={option} onPress={() => onChoose(option)} />
          </Box>
        ))}
      </Box>
    </Box>
  );
}
