import { useState } from 'react';
import { ScrollView } from 'react-native';
import {
  describeParticipation,
  listMatches,
  listPlaceholders,
} from '../../baseball/substitutions/unnamed-players';
import type { PlayerId } from '../../baseball/vocabulary';
import { useGameCommands, useOpenGame } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { NewPlayerSheet } from './NewPlayerSheet';
import { PlayerGrid } from './PlayerGrid';
import { useRecordGesture } from './use-record-gesture';
import { useSideRoster } from './use-side-roster';

interface NamingSheetProps {
  /** The placeholder to name. If omitted, the sheet lists all placeholders of the game. */
  placeholder?: PlayerId;
  onClose: () => void;
}

function PlaceholderSheet({ placeholder, onClose }: Required<NamingSheetProps>) {
  const game = useOpenGame();
  const getName = useNameOf();
  const roster = useSideRoster('them');
  const { apply } = useGameCommands();
  const recordGesture = useRecordGesture(apply, onClose);
  const identifyAs = (player: PlayerId) => recordGesture({ type: 'identify', placeholder, player });
  const options = listMatches(game, placeholder, roster).map((player) => ({
    player,
    detail: describeParticipation(game.state.teams.them, player),
    violation: null,
  }));

  return (
    <NewPlayerSheet
      title={`Who is ${getName(placeholder)}?`}
      side="them"
      onSaved={identifyAs}
      onClose={onClose}
    >
      {options.length > 0 && (
        <PlayerGrid
          title="Or choose from their roster"
          options={options}
          maxColumnCount={2}
          onChoose={({ player }) => void identifyAs(player)}
        />
      )}
    </NewPlayerSheet>
  );
}

function PlaceholderListSheet({ onClose }: { onClose: () => void }) {
  const game = useOpenGame();
  const getName = useNameOf();
  const [selected, setSelected] = useState<PlayerId | null>(null);
  const placeholders = listPlaceholders(game);

  return (
    <Sheet
      title="Name opponents"
      subtitle="Named players keep their results for scouting."
      size="small"
      scrolls={false}
      footer={<Button label="Done" kind="primary" onPress={onClose} />}
      onClose={onClose}
    >
      <ScrollView>
        {placeholders.map((placeholder) => (
          <ListRow
            key={placeholder}
            label={`Name ${getName(placeholder)}`}
            title={getName(placeholder)}
            detail={describeParticipation(game.state.teams.them, placeholder)}
            trailing={<Icon name="edit" color="primaryInk" />}
            onPress={() => setSelected(placeholder)}
          />
        ))}
        {placeholders.length === 0 && (
          <Box padding="l">
            <Notice tone="good" text="Everyone in this game has a name." />
          </Box>
        )}
      </ScrollView>
      {selected !== null && (
        <PlaceholderSheet placeholder={selected} onClose={() => setSelected(null)} />
      )}
    </Sheet>
  );
}

/** Replaces opposing placeholders with roster players, in a game of any status. */
export function NamingSheet({ placeholder, onClose }: NamingSheetProps) {
  if (placeholder === undefined) return <PlaceholderListSheet onClose={onClose} />;
  return <PlaceholderSheet placeholder={placeholder} onClose={onClose} />;
}
