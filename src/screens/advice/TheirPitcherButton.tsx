import { useState } from 'react';
import { Button } from '../../ui/Button';
import { MAX_LIVE_FONT_SCALE } from '../../ui/layout';
import { PITCHER_TITLES, PitcherFigures } from '../pitching/PitcherFigures';
import { PitcherScouting } from '../pitching/PitcherScouting';
import { PaneSheet } from './PaneSheet';
import type { Briefing } from './use-briefing';

export function TheirPitcherButton({ briefing }: { briefing: Briefing }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={PITCHER_TITLES.them}
        text="Pitcher"
        kind="board"
        paddingHorizontal="s"
        maxFontScale={MAX_LIVE_FONT_SCALE}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PaneSheet title={PITCHER_TITLES.them} onClose={() => setOpen(false)}>
          <PitcherFigures side="them" {...briefing} />
          <PitcherScouting />
        </PaneSheet>
      )}
    </>
  );
}
