import { useState } from 'react';
import { ordinal } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import type { Slot } from '../../baseball/scoring/state';
import { describeSlotChange } from '../../baseball/substitutions/describe-slot-change';
import {
  removeSlot,
  setSlotPlayer,
  setSlotPosition,
  vacateSlot,
} from '../../baseball/substitutions/lineup-draft';
import { useNameOf } from '../../state/players';
import { Button } from '../../ui/Button';
import { PositionSheet } from '../../ui/PositionSheet';
import { useEditedGame } from './edited-game';
import type { LineupDraftProps } from './lineup-draft-props';
import { LineupRow } from './LineupRow';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { PositionButton } from './PositionButton';

type BatterRowProps = LineupDraftProps & { slot: Slot; index: number };

export function BatterRow({ side, draft, slot, index, onChange }: BatterRowProps) {
  const { state } = useEditedGame();
  const getShortName = useNameOf();
  const getFullName = useNameOf(fullName);
  const [openSheet, setOpenSheet] = useState<'player' | 'position' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const savedSlot = state.teams[side].lineup[index];
  const label = `Batting ${ordinal(index + 1)}`;
  const playerName = slot.player && getFullName(slot.player);

  function clearSlot() {
    closeSheet();
    onChange(savedSlot ? vacateSlot(draft, index) : removeSlot(draft, index));
  }

  return (
    <>
      <LineupRow
        marker={String(index + 1)}
        label={label}
        playerName={playerName}
        emptyText={state.setup.rules.emptySlotIsOut ? 'Empty, an out each turn' : 'Empty, skipped'}
        changeNote={describeSlotChange(state, side, { ...slot, slot: index }, getShortName)}
        onPress={() => setOpenSheet('player')}
        trailing={
          slot.player !== null && (
            <PositionButton
              subject={`batter ${index + 1}`}
              position={slot.position}
              onPress={() => setOpenSheet('position')}
            />
          )
        }
      />
      {openSheet === 'player' && (
        <PlayerPickerSheet
          title={playerName ? `${label}, for ${playerName}` : label}
          subtitle="A player already in the order trades batting slots, and keeps the position."
          side={side}
          role={{ as: 'batter', slot: index }}
          lineup={draft}
          includesBatters
          action={
            slot.player !== null && (
              <Button label="Leave empty" kind="caution" onPress={clearSlot} />
            )
          }
          onChoose={(player) => onChange(setSlotPlayer(draft, index, player))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'position' && (
        <PositionSheet
          title={playerName ?? label}
          value={slot.position}
          taken={['P', draft.nonBatter.position, ...draft.slots.map(({ position }) => position)]}
          hasDesignatedHitter={state.setup.rules.designatedHitter !== 'none'}
          onChoose={(position) => onChange(setSlotPosition(draft, index, position))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
