import { useState } from 'react';
import { fullName } from '../../baseball/player-names';
import { findDhSlot } from '../../baseball/scoring/lineup';
import {
  canNonBatterField,
  getLineupChanges,
  setNonBatterPlayer,
  setNonBatterPosition,
} from '../../baseball/substitutions/lineup-draft';
import { FIELD_POSITIONS } from '../../baseball/vocabulary';
import { useNameOf } from '../../state/players';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { useEditedGame } from './edited-game';
import type { LineupDraftProps } from './lineup-draft-props';
import { LineupRow } from './LineupRow';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { PositionButton } from './PositionButton';

const POSITION_CHOICES = FIELD_POSITIONS.map((position) => ({ value: position, label: position }));

/** The fielder for whom the DH bats. Renders nothing while the DH bats for the pitcher. */
export function NonBatterRow({ side, draft, onChange }: LineupDraftProps) {
  const team = useEditedGame().state.teams[side];
  const getFullName = useNameOf(fullName);
  const [openSheet, setOpenSheet] = useState<'player' | 'position' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { player, position } = draft.nonBatter;
  const dhSlot = findDhSlot(draft.slots);
  if (dhSlot === null || position === 'P' || !canNonBatterField(draft)) return null;
  const isChanged = getLineupChanges(team, draft).some(({ slot }) => slot === null);

  return (
    <>
      <LineupRow
        marker="F"
        label="Fielding only"
        playerName={player && getFullName(player)}
        emptyText="Who does the DH bat for?"
        changeNote={isChanged ? 'Fields, and does not bat' : null}
        onPress={() => setOpenSheet('player')}
        trailing={
          player !== null && (
            <PositionButton
              subject={getFullName(player)}
              position={position}
              onPress={() => setOpenSheet('position')}
            />
          )
        }
      />
      {openSheet === 'player' && (
        <PlayerPickerSheet
          title="The DH bats for"
          side={side}
          role={{ as: 'batter', slot: dhSlot }}
          lineup={draft}
          includesBatters={false}
          onChoose={(fielder) => onChange(setNonBatterPlayer(draft, fielder))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'position' && (
        <ChoiceSheet
          title="Position"
          choices={POSITION_CHOICES}
          value={FIELD_POSITIONS.find((fieldPosition) => fieldPosition === position)}
          onChoose={(fieldPosition) => onChange(setNonBatterPosition(draft, fieldPosition))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
