import { useState } from 'react';
import { counted, halfInningName } from '../../baseball/format';
import { scoreName } from '../../baseball/report/words';
import type { FieldGesture } from '../../baseball/scoring/gestures';
import { SIDES, type Side } from '../../baseball/vocabulary';
import { useGameCommands, useOpenGame } from '../../state/game';
import { Box, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Figures, Text } from '../../ui/Text';
import { useRecordGesture } from '../lineup/use-record-gesture';
import { useTeamName } from '../live/team-names';
import { useReturnToTab } from '../navigation/use-return';
import { getDefaultEnding, listEndingOptions } from './ending-options';
import { EndingPicker } from './EndingPicker';

const FORFEIT_LABELS = { us: 'We win', them: 'They win' };

function TeamScore({ side, runs }: { side: Side; runs: number }) {
  const teamName = useTeamName(side);
  const color = side === 'us' ? 'accent' : 'onBoard';
  return (
    <Row>
      <Text variant="heading" color={color} flex={1}>
        {teamName}
      </Text>
      <Figures variant="title" color={color}>
        {runs}
      </Figures>
    </Row>
  );
}

export function EndGameSheet({ onClose }: { onClose: () => void }) {
  const returnToTab = useReturnToTab();
  const { isShort } = useLayout();
  const { id: gameId, state } = useOpenGame();
  const { apply } = useGameCommands();
  const [reason, setReason] = useState(getDefaultEnding(state).reason);
  const recordGesture = useRecordGesture<FieldGesture>(apply, () => {
    onClose();
    if (reason !== 'suspend') returnToTab('Report', { gameId });
  });

  function renderActions() {
    if (reason === 'suspend') {
      const suspendGame = () => recordGesture({ type: 'suspend' });
      return <Button label="Suspend game" kind="primary" onPress={suspendGame} />;
    }
    if (reason === 'forfeit') {
      return SIDES.map((winner) => (
        <Button
          key={winner}
          label={`${FORFEIT_LABELS[winner]} by forfeit`}
          text={FORFEIT_LABELS[winner]}
          icon="flag"
          kind="primary"
          onPress={() => recordGesture({ type: 'end', reason, winner })}
        />
      ));
    }
    const endGame = () => recordGesture({ type: 'end', reason });
    return <Button label="End game" icon="flag" kind="primary" onPress={endGame} />;
  }

  return (
    <Sheet
      title="End game"
      subtitle={`${halfInningName(state.situation)} · ${counted(state.situation.outs, 'out')} · ${scoreName(state.score)}`}
      footer={renderActions()}
      onClose={onClose}
    >
      {!isShort && (
        <Box paddingHorizontal="l" paddingVertical="s" borderRadius="m" backgroundColor="board">
          {SIDES.map((side) => (
            <TeamScore key={side} side={side} runs={state.score[side]} />
          ))}
        </Box>
      )}
      <EndingPicker options={listEndingOptions(state)} value={reason} onChange={setReason} />
    </Sheet>
  );
}
