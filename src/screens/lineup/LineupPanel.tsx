import { useState } from 'react';
import { ScrollView } from 'react-native';
import { counted, ordinal } from '../../baseball/format';
import { LONGEST_LINEUP } from '../../baseball/scoring/rules';
import { getLineupChanges, setSlotPlayer } from '../../baseball/substitutions/lineup-draft';
import { findDisplacedNonBatter, findLostDhChange } from '../../baseball/substitutions/lost-dh';
import { useNameOf } from '../../state/players';
import { ActionBar } from '../../ui/ActionBar';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useGameBullpen } from '../pitching/use-game-bullpen';
import { useEditedGame } from './edited-game';
import { BatterRow } from './BatterRow';
import type { LineupDraftProps } from './lineup-draft-props';
import { NonBatterRow } from './NonBatterRow';
import type { PanelProps } from './panel-props';
import { PitcherRow } from './PitcherRow';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { getRestViolation } from './rest-violation';

function LostDhNotice({ side, draft, onChange }: LineupDraftProps) {
  const team = useEditedGame().state.teams[side];
  const getName = useNameOf();
  const change = findLostDhChange(team, draft);
  const displacedPlayer = findDisplacedNonBatter(team, draft);
  if (!change && !displacedPlayer) return null;
  return (
    <Box padding="s" borderTopWidth={1} borderColor="line">
      {displacedPlayer !== null && (
        <Notice
          tone="warning"
          text={`The DH is in the field, so ${getName(displacedPlayer)} must leave the game.`}
        />
      )}
      {change && (
        <Notice tone="warning" text={`The DH is lost, so ${getName(change.pitcher)} must bat.`}>
          <Button
            label={`Bat the pitcher ${ordinal(change.index + 1)}`}
            onPress={() => onChange(setSlotPlayer(draft, change.index, change.pitcher))}
          />
        </Notice>
      )}
    </Box>
  );
}

function AddBatterButton({ side, draft, onChange }: LineupDraftProps) {
  const [isPickerOpen, setPickerOpen] = useState(false);
  const index = draft.slots.length;
  return (
    <>
      <Button
        label="Add batter"
        icon="add"
        disabled={index >= LONGEST_LINEUP}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <PlayerPickerSheet
          title={`Batting ${ordinal(index + 1)}`}
          side={side}
          role={{ as: 'batter', slot: index }}
          lineup={draft}
          includesBatters={false}
          onChoose={(player) => onChange(setSlotPlayer(draft, index, player))}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}

/** Edits any number of players and positions, and submits them as one substitution. */
export function LineupPanel({ onSubmit, ...draftProps }: LineupDraftProps & PanelProps) {
  const { side, draft } = draftProps;
  const team = useEditedGame().state.teams[side];
  const changes = getLineupChanges(team, draft);
  const hasChanges = changes.length > 0;
  const bullpen = useGameBullpen(side);

  function submitChanges() {
    const player = changes.find(({ position }) => position === 'P')?.player;
    const reason = player && player !== team.pitcher ? getRestViolation(bullpen, player) : null;
    onSubmit({ type: 'substitute', side, changes }, player && reason ? { player, reason } : null);
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Text variant="small" padding="m">
          Tap a name or a position to change it.
        </Text>
        {draft.slots.map((slot, index) => (
          <BatterRow key={index} {...draftProps} slot={slot} index={index} />
        ))}
        <NonBatterRow {...draftProps} />
        <PitcherRow {...draftProps} />
        <Box padding="m" borderTopWidth={1} borderColor="line">
          <Text variant="small">
            For a double switch, replace both players, then move one to the other’s slot.
          </Text>
        </Box>
      </ScrollView>
      <LostDhNotice {...draftProps} />
      <ActionBar>
        <AddBatterButton {...draftProps} />
        <Button
          label={hasChanges ? `Save ${counted(changes.length, 'change')}` : 'Save changes'}
          kind="primary"
          disabled={!hasChanges}
          onPress={submitChanges}
        />
      </ActionBar>
    </>
  );
}
