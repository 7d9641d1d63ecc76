import { useState } from 'react';
import { fullName } from '../../baseball/player-names';
import { pitcherSlot } from '../../baseball/scoring/eligibility';
import { getPitcher, setPitcher } from '../../baseball/substitutions/lineup-draft';
import { useNameOf } from '../../state/players';
import { useEditedGame } from './edited-game';
import type { LineupDraftProps } from './lineup-draft-props';
import { LineupRow } from './LineupRow';
import { PlayerPickerSheet } from './PlayerPickerSheet';

export function PitcherRow({ side, draft, onChange }: LineupDraftProps) {
  const { state } = useEditedGame();
  const getFullName = useNameOf(fullName);
  const savedPitcher = state.teams[side].pitcher;
  const savedPitcherName = useNameOf()(savedPitcher);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const pitcher = getPitcher(draft);
  const changeNote = pitcher
    ? `Pitches for ${savedPitcherName}`
    : `Pitches count for ${savedPitcherName} until you choose`;

  return (
    <>
      <LineupRow
        marker="P"
        label="Pitching"
        playerName={pitcher && getFullName(pitcher)}
        emptyText="Choose a pitcher"
        changeNote={pitcher === savedPitcher ? null : changeNote}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <PlayerPickerSheet
          title={`New pitcher for ${savedPitcherName}`}
          side={side}
          role={{ as: 'pitcher' }}
          lineup={draft}
          includesBatters
          onChoose={(player) => onChange(setPitcher(draft, player, pitcherSlot(state, side)))}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
