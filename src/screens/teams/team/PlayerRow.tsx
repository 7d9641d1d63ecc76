import type { Player } from '../../../baseball/player';
import { fullName } from '../../../baseball/player-names';
import { BATTING, mainDiscipline, pitchingStatistics } from '../../../baseball/season/statistics';
import type { PlayerRecord } from '../../../baseball/stats/record';
import { useSettings } from '../../../state/settings';
import { Box } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { Jersey } from '../../../ui/Jersey';
import { useLayout } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Figures, Text } from '../../../ui/Text';
import { handsText } from '../words';

function Headline({ record }: { record: PlayerRecord }) {
  const { era, innings } = pitchingStatistics(useSettings().eraInnings);
  const { isNarrow } = useLayout();
  const shown =
    mainDiscipline(record) === 'batting' ? [BATTING.average, BATTING.ops] : [era, innings];
  return shown.slice(0, isNarrow ? 1 : undefined).map(({ title, text }) => (
    <Box key={title} minWidth={54} alignItems="flex-end">
      <Figures variant="heading">{text(record)}</Figures>
      <Text variant="label">{title}</Text>
    </Box>
  ));
}

interface PlayerRowProps {
  player: Player;
  /** Undefined for a player who has not played. */
  record: PlayerRecord | undefined;
  onPress: () => void;
}

export function PlayerRow({ player, record, onPress }: PlayerRowProps) {
  const { isNarrow } = useLayout();
  const hasChevron = !isNarrow || !record;
  return (
    <ListRow
      title={player.name}
      label={fullName(player)}
      detail={handsText(player)}
      leading={<Jersey number={player.number} />}
      trailing={
        <>
          {record && <Headline record={record} />}
          {hasChevron && <Icon name="forward" color="muted" />}
        </>
      }
      onPress={onPress}
      flexGrow={1}
    />
  );
}
