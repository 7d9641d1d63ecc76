import { gain } from '../../baseball/format';
import type { Moment } from '../../baseball/report/moments';
import { Box } from '../../ui/Box';
import { ListRow } from '../../ui/ListRow';
import { Figures, Text } from '../../ui/Text';

const RANK_SIZE = 24;

interface KeyPlayProps {
  moment: Moment;
  rank: number;
  isChosen: boolean;
  onPress: () => void;
}

export function KeyPlay({ moment, rank, isChosen, onPress }: KeyPlayProps) {
  const { play, when, score, change } = moment;
  const points = gain(change, 'wins');
  return (
    <ListRow
      label={`Key play ${rank}: ${when}, ${play} ${points} points`}
      title={play}
      detail={`${when} · ${score}`}
      flexGrow={1}
      backgroundColor={isChosen ? 'accentSoft' : 'surface'}
      onPress={onPress}
      leading={
        <Box
          width={RANK_SIZE}
          height={RANK_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="round"
          backgroundColor="accent"
        >
          <Text variant="smallStrong" color="onAccent" allowFontScaling={false}>
            {rank}
          </Text>
        </Box>
      }
      trailing={
        <Figures variant="heading" color={change > 0 ? 'primaryInk' : 'dangerInk'}>
          {points}
        </Figures>
      }
    />
  );
}
