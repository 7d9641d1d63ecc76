import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createPlaceholder, type CandidateQuery } from '../../baseball/substitutions/candidates';
import { findPlayerIndex } from '../../baseball/substitutions/lineup-draft';
import type { PlayerId } from '../../baseball/vocabulary';
import { ActionBar } from '../../ui/ActionBar';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useEditedGame } from './edited-game';
import { NewPlayerSheet } from './NewPlayerSheet';
import type { PlayerViolation } from './panel-props';
import { PlayerGrid, type PlayerOption } from './PlayerGrid';
import { CANDIDATE_GROUPS, useCandidateOptions } from './use-candidate-options';

const GROUP_TITLES = {
  pitchers: 'Pitchers',
  bench: 'On the bench',
  lineup: 'In the game',
  ineligible: 'Not eligible',
};

const EMPTY_BENCH_MESSAGES = {
  us: 'No one on the bench can come in. Has someone just arrived? Add the player below.',
  them: 'No one is listed on their bench. Bring in an unknown player now, and add the name later.',
};

export interface PlayerPickerProps extends CandidateQuery {
  /** Whether to list the players who have a slot in `lineup`. */
  includesBatters: boolean;
  /** Rendered above the players. */
  children?: ReactNode;
  /** An extra button for the action bar. */
  action?: ReactNode;
  onChoose: (player: PlayerId, violation: PlayerViolation | null) => void;
}

/** Chooses a player for a role: from the roster, newly added to it, or an opposing placeholder. */
export function PlayerPicker({
  includesBatters,
  children,
  action,
  onChoose,
  ...query
}: PlayerPickerProps) {
  const game = useEditedGame();
  const [isAddingPlayer, setAddingPlayer] = useState(false);
  const options = useCandidateOptions(query).filter(
    ({ player }) => includesBatters || findPlayerIndex(query.lineup, player) < 0,
  );
  const hasNoSubstitute = !options.some(({ group }) => group === 'bench' || group === 'pitchers');
  const chooseOption = ({ player, violation }: PlayerOption) =>
    onChoose(player, violation ? { player, reason: violation } : null);

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Box padding="m" gap="m">
          {children}
          {hasNoSubstitute && <Notice text={EMPTY_BENCH_MESSAGES[query.side]} />}
          {CANDIDATE_GROUPS.map((group) => (
            <PlayerGrid
              key={group}
              title={GROUP_TITLES[group]}
              options={options.filter((option) => option.group === group)}
              onChoose={chooseOption}
            />
          ))}
        </Box>
      </ScrollView>
      <ActionBar>
        {action}
        <Button label="Add player" icon="addPlayer" onPress={() => setAddingPlayer(true)} />
        {query.side === 'them' && (
          <Button
            label="Unknown player"
            kind="primary"
            onPress={() => onChoose(createPlaceholder(game, query), null)}
          />
        )}
      </ActionBar>
      {isAddingPlayer && (
        <NewPlayerSheet
          title="Add player"
          side={query.side}
          onSaved={(player) => {
            setAddingPlayer(false);
            onChoose(player, null);
          }}
          onClose={() => setAddingPlayer(false)}
        />
      )}
    </>
  );
}
