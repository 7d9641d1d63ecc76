import { memo, useState } from 'react';
import { counted, slashLine } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import type { BattingLine } from '../../baseball/stats/record';
import type { PlayerId } from '../../baseball/vocabulary';
import { useOpenGame } from '../../state/game';
import type { History } from '../../state/history';
import { useNameOf, usePlayer } from '../../state/players';
import { Row } from '../../ui/Box';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { battingNote, resultsInGame } from './batter-words';
import { PaneLink } from './PaneLink';

interface ScoutedProps {
  batter: PlayerId;
  today: string;
  before: BattingLine | undefined;
}

const Scouted = memo(function Scouted({ batter, today, before }: ScoutedProps) {
  const [isOpen, setOpen] = useState(false);
  const player = usePlayer(batter);
  const name = useNameOf(fullName)(batter) + (player?.bats ? ` (${player.bats})` : '');
  const notes = player?.notes.trim();
  const earlier = before && before.plateAppearances > 0 ? before : null;

  return (
    <>
      <PaneLink title="Their batter" onPress={() => setOpen(true)}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="small" numberOfLines={1}>
          Today: {today || 'first time up'}
        </Text>
        <Text variant="small" numberOfLines={1}>
          Against us before: {earlier ? battingNote(earlier) : 'no record'}
        </Text>
        {!!notes && (
          <Text variant="smallStrong" color="accentInk" numberOfLines={2}>
            {notes}
          </Text>
        )}
      </PaneLink>
      {isOpen && (
        <Sheet title={name} size="small" onClose={() => setOpen(false)}>
          <Field label="Scouting note">
            <Text>{notes || 'None yet. Add one on his page under Teams.'}</Text>
          </Field>
          <Field label="Today">
            <Text>{today || 'First time up'}</Text>
          </Field>
          <Field
            label="Against us before"
            hint={
              earlier ? `${slashLine(earlier)}, with ${counted(earlier.bunts, 'bunt')}` : undefined
            }
          >
            <Text>{earlier ? battingNote(earlier) : 'No record'}</Text>
          </Field>
          {player && (
            <Row gap="xl" flexWrap="wrap">
              <Stat label="Contact" value={`${player.ratings.contact} of 5`} />
              <Stat label="Power" value={`${player.ratings.power} of 5`} />
              <Stat label="Speed" value={`${player.ratings.speed} of 5`} />
            </Row>
          )}
        </Sheet>
      )}
    </>
  );
});

/** What we know of the batter whom our pitcher faces. */
export const BatterGlance = memo(function BatterGlance({ career }: Pick<History, 'career'>) {
  const { state } = useOpenGame();
  const { batter } = state;
  if (batter === null) return null;
  return (
    <Scouted
      batter={batter}
      today={resultsInGame(state, batter)}
      before={career.get(batter)?.batting}
    />
  );
});
