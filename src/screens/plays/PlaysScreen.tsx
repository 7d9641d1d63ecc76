import { useMemo, useState } from 'react';
import { buildPlayByPlay } from '../../baseball/report/play-by-play';
import { scoreName } from '../../baseball/report/words';
import type { EventId } from '../../baseball/scoring/events';
import { useOpenGame } from '../../state/game';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useStack, type ScreenProps } from '../navigation/routes';
import { GameGate } from '../recovery/GameGate';
import { AppearanceSheet } from './AppearanceSheet';
import { InsertSheet } from './InsertSheet';
import { PlayBrowser } from './PlayBrowser';
import { StatusBanner } from './StatusBanner';
import { UndoButton } from './UndoButton';

const UNDO_WIDTH_RATIO = 0.55;

function GamePlays() {
  const stack = useStack();
  const { width } = useLayout();
  const { id: gameId, state } = useOpenGame();
  const groups = useMemo(() => buildPlayByPlay(state), [state]);
  const isFinal = state.status === 'final';
  const [wasFinal] = useState(isFinal);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [insertBeforeId, setInsertBeforeId] = useState<EventId | null>(null);
  const openAppearance = groups
    .flatMap(({ appearances }) => appearances)
    .find(({ key }) => key === openKey);
  const openLiveGame = () => stack.popTo('Live', { gameId });

  return (
    <Screen
      title="Plays"
      subtitle={scoreName(state.score, isFinal && state.ending?.reason !== 'forfeit')}
      scrolls={false}
      actions={<UndoButton kind="board" maxWidth={width * UNDO_WIDTH_RATIO} />}
    >
      {groups.length > 0 ? (
        <PlayBrowser groups={groups} onOpen={setOpenKey} onInsertBefore={setInsertBeforeId} />
      ) : (
        <EmptyState
          icon="list"
          title="No plays yet"
          message="Every pitch and play that you score is listed here, where you can change it."
        >
          <Button label="Go to the game" kind="primary" onPress={openLiveGame} />
        </EmptyState>
      )}
      {wasFinal && !isFinal && (
        <StatusBanner tone="warning" text="The game is no longer over.">
          <Button label="Resume scoring" onPress={openLiveGame} />
        </StatusBanner>
      )}

      {openAppearance && (
        <AppearanceSheet appearance={openAppearance} onClose={() => setOpenKey(null)} />
      )}
      {insertBeforeId !== null && (
        <InsertSheet beforeId={insertBeforeId} onClose={() => setInsertBeforeId(null)} />
      )}
    </Screen>
  );
}

export function PlaysScreen({ route }: ScreenProps<'Plays'>) {
  return (
    <GameGate gameId={route.params.gameId} title="Plays">
      <GamePlays />
    </GameGate>
  );
}
