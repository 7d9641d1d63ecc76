import { counted, slashLine } from '../../baseball/format';
import type { BattingLine } from '../../baseball/stats/record';
import type { PlayerId } from '../../baseball/vocabulary';
import { useGameSelector } from '../../state/game';
import { usePlayer } from '../../state/players';
import { Row } from '../../ui/Box';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { battingNote, resultsInGame } from './batter-words';

interface BatterSheetProps {
  batterId: PlayerId;
  title: string;
  /** His batting in other games. Null without a plate appearance. */
  earlierLine: BattingLine | null;
  onClose: () => void;
}

export function BatterSheet({ batterId, title, earlierLine, onClose }: BatterSheetProps) {
  const player = usePlayer(batterId);
  const results = useGameSelector(({ state }) => resultsInGame(state, batterId));
  const earlierDetail = earlierLine
    ? `${slashLine(earlierLine)}, with ${counted(earlierLine.bunts, 'bunt')}`
    : undefined;
  return (
    <Sheet title={title} size="small" onClose={onClose}>
      <Field label="Scouting note">
        <Text>{player?.notes.trim() || 'None yet. Add one on his page under Teams.'}</Text>
      </Field>
      <Field label="Today">
        <Text>{results || 'First time up'}</Text>
      </Field>
      <Field label="Against us before" hint={earlierDetail}>
        <Text>{earlierLine ? battingNote(earlierLine) : 'No record'}</Text>
      </Field>
      {player && (
        <Row gap="xl" flexWrap="wrap">
          <Stat label="Contact" value={`${player.ratings.contact} of 5`} />
          <Stat label="Power" value={`${player.ratings.power} of 5`} />
          <Stat label="Speed" value={`${player.ratings.speed} of 5`} />
        </Row>
      )}
    </Sheet>
  );
}
