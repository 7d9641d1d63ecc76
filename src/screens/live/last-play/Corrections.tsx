import { alternatives } from '../../../baseball/scoring/propose/alternatives';
import { useGameCommands, useOpenGame } from '../../../state/game';
import { Row } from '../../../ui/Box';
import { useTagOf } from '../runner-names';
import { Chip } from './Chip';

/** The next likeliest ways that the play just scored could have gone, one tap each. */
export function Corrections() {
  const { apply } = useGameCommands();
  const offered = alternatives(useOpenGame(), useTagOf());
  return (
    <Row role="group" aria-label="Corrections" flex={1} gap="xs">
      {offered.map(({ label, gesture }, place) => (
        <Chip
          key={place}
          label={label}
          onPress={() => void apply(gesture)}
          flexGrow={1}
          flexShrink={1}
          borderRadius="round"
        />
      ))}
    </Row>
  );
}
