import { ScrollView } from 'react-native';
import { listPlaceholders } from '../../baseball/substitutions/unnamed-players';
import { useGameCommands, useGameId, useGameSelector } from '../../state/game';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useStack } from '../navigation/routes';
import { useSizes } from './live-layout';
import { useOpenSheet } from './live-sheet';

export function GameMenu({ onClose }: { onClose: () => void }) {
  const stack = useStack();
  const gameId = useGameId();
  const openSheet = useOpenSheet();
  const { apply } = useGameCommands();
  const { isCompact } = useSizes();
  const isLive = useGameSelector(({ state }) => state.status === 'live');
  const showAdvice = useGameSelector(({ state }) => state.setup.showAdvice);
  const hasUnnamedPlayers = useGameSelector((game) => listPlaceholders(game).length > 0);

  function go(route: 'GameSetup' | 'Report') {
    onClose();
    stack.navigate(route, { gameId });
  }

  function toggleAdvice() {
    onClose();
    void apply(({ setup }) => ({
      type: 'editSetup',
      setup: { ...setup, showAdvice: !showAdvice },
    }));
  }

  return (
    <Sheet title="Game menu" size="small" scrolls={false} onClose={onClose}>
      <ScrollView>
        {isLive && (
          <ListRow
            title="Correct the scoreboard"
            detail="Set the count, outs, runners, score, batter or pitch count"
            leading={<Icon name="sliders" />}
            onPress={() => openSheet({ name: 'correction' })}
          />
        )}
        {hasUnnamedPlayers && (
          <ListRow
            title="Name opponents"
            detail="Say who their unknown batters and pitchers are"
            leading={<Icon name="addPlayer" />}
            onPress={() => openSheet({ name: 'naming' })}
          />
        )}
        <ListRow
          title="Edit setup"
          detail="Date, home or away, innings, rules and starters"
          leading={<Icon name="edit" />}
          onPress={() => go('GameSetup')}
        />
        <ListRow
          title="Box score"
          detail="The report of the game so far"
          leading={<Icon name="table" />}
          onPress={() => go('Report')}
        />
        <ListRow
          title={showAdvice ? 'Hide advice' : 'Show advice'}
          detail="Some leagues allow a tablet for scoring only"
          leading={<Icon name={showAdvice ? 'hidden' : 'chart'} />}
          trailing={null}
          onPress={toggleAdvice}
        />
        {isLive && isCompact && (
          <ListRow
            title="End game"
            detail="Make it final, or suspend it"
            leading={<Icon name="flag" />}
            onPress={() => openSheet({ name: 'end' })}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}
