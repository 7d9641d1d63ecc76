import { memo } from 'react';
import { fullName } from '../../baseball/player-names';
import { useOpenGame } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Badge } from '../../ui/Badge';
import { Box, Row } from '../../ui/Box';
import { Figures, Text } from '../../ui/Text';
import { battingNote } from '../pitching/batter-words';

interface SlotRowProps {
  order: number;
  name: string;
  today: string;
  isUp: boolean;
}

const SlotRow = memo(function SlotRow({ order, name, today, isUp }: SlotRowProps) {
  return (
    <Row
      role="listitem"
      flexGrow={1}
      minHeight={28}
      paddingHorizontal="m"
      borderTopWidth={1}
      borderColor="line"
      backgroundColor={isUp ? 'accentSoft' : 'surface'}
    >
      <Figures variant="small" minWidth={18}>
        {order}
      </Figures>
      <Text variant="strong" flexShrink={1} numberOfLines={1}>
        {name}
      </Text>
      {isUp && <Badge text="Up" tone="live" />}
      <Text variant="small" flexGrow={1} textAlign="right">
        {today}
      </Text>
    </Row>
  );
});

export function BattingOrder() {
  const { teams, setup } = useOpenGame().state;
  const { lineup, batting, dueUp } = teams.us;
  const nameOf = useNameOf(fullName);
  return (
    <>
      <Row justifyContent="space-between" paddingLeft="m" minHeight={28} backgroundColor="sunken">
        <Text role="heading" variant="label">
          Batting order
        </Text>
        {!setup.showAdvice && <Badge text="Advice hidden" icon="hidden" />}
      </Row>
      <Box role="list" aria-label="Batting order" flexGrow={4}>
        {lineup.map(({ player }, slot) => {
          const line = player === null ? undefined : batting[player];
          return (
            <SlotRow
              key={slot}
              order={slot + 1}
              name={player === null ? 'Empty' : nameOf(player)}
              today={line?.plateAppearances ? battingNote(line) : ''}
              isUp={slot === dueUp}
            />
          );
        })}
      </Box>
    </>
  );
}
