import { useState } from 'react';
import { ordinal } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import type { NameOf, Slot } from '../../baseball/scoring/state';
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

function describeSlotChange(saved: Slot | undefined, edited: Slot, getName: NameOf) {
  if (saved?.player !== edited.player) {
    if (!saved?.player) return 'Joins the order';
    return edited.player ? `In for ${getName(saved.player)}` : `${getName(saved.player)} leaves`;
  }
  if (saved.position === edited.position) return null;
  return saved.position ? `Was ${saved.position}` : 'New position';
}

type BatterRowProps = LineupDraftProps & { slot: Slot; index: number };

export function BatterRow({ side, draft, slot, index, onChange }: BatterRowProps) {
  const { teams, setup } = useEditedGame().state;
  const getShortName = useNameOf();
  const getFullName = useNameOf(fullName);
  const [openSheet, setOpenSheet] = useState<'player' | 'position' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const savedSlot = teams[side].lineup[index];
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
        emptyText={setup.rules.emptySlotIsOut ? 'Empty, an out each turn' : 'Empty, skipped'}
        changeNote={describeSlotChange(savedSlot, slot, getShortName)}
        onPress={() => setOpenSheet('player')}
        trailing={
          slot.player !== null && (
            <Button
              label={`Position of batter ${index + 1}: ${slot.position ?? 'none'}`}
              text={slot.position ?? 'Pos.'}
              paddingHorizontal="s"
              backgroundColor={slot.position ? 'sunken' : 'surface'}
              borderStyle={slot.position ? 'solid' : 'dashed'}
              onPress={() => setOpenSheet('position')}
            />
          )
        }
      />
      {openSheet === 'player' && (
        <PlayerPickerSheet
          title={playerName ? `${label}, for ${playerName}` : label}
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
          taken={['P', ...draft.slots.map(({ position }) => position)]}
          hasDesignatedHitter={setup.rules.designatedHitter !== 'none'}
          onChoose={(position) => onChange(setSlotPosition(draft, index, position))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
