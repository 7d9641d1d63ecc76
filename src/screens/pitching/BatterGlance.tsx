import { memo, useState } from 'react';
import { fullName } from '../../baseball/player-names';
import type { PlayerId } from '../../baseball/vocabulary';
import { useGameSelector } from '../../state/game';
import type { History } from '../../state/history';
import { useNameOf, usePlayer } from '../../state/players';
import { Text } from '../../ui/Text';
import { battingNote } from './batter-words';
import { BatterSheet } from './BatterSheet';
import { PaneLink } from './PaneLink';

type BatterGlanceProps = Pick<History, 'career'>;

function BatterSummary({ batterId, career }: BatterGlanceProps & { batterId: PlayerId }) {
  const [isOpen, setOpen] = useState(false);
  const player = usePlayer(batterId);
  const name = useNameOf(fullName)(batterId) + (player?.bats ? ` (${player.bats})` : '');
  const notes = player?.notes.trim();
  const gameLine = useGameSelector(({ state }) => state.teams.them.batting[batterId]);
  const careerLine = career.get(batterId)?.batting;
  const earlierLine = careerLine?.plateAppearances ? careerLine : null;

  return (
    <>
      <PaneLink title="Their batter" onPress={() => setOpen(true)}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="small">
          Today: {gameLine?.plateAppearances ? battingNote(gameLine) : 'first time up'}
        </Text>
        <Text variant="small">
          Against us before: {earlierLine ? battingNote(earlierLine) : 'no record'}
        </Text>
        {!!notes && (
          <Text variant="smallStrong" color="accentInk" numberOfLines={2}>
            {notes}
          </Text>
        )}
      </PaneLink>
      {isOpen && (
        <BatterSheet
          batterId={batterId}
          title={name}
          earlierLine={earlierLine}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The opposing batter's scouting note and results. A pitch that ends no appearance does not re-render it. */
export const BatterGlance = memo(function BatterGlance({ career }: BatterGlanceProps) {
  const batterId = useGameSelector(({ state }) => state.batter);
  return batterId !== null && <BatterSummary batterId={batterId} career={career} />;
});
