import type { PlayerId } from '../../baseball/vocabulary';
import { useGameCommands } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Button } from '../../ui/Button';

/** Makes the substitution that a pinch-hitter call has named. */
export function SendInButton({ player }: { player: PlayerId }) {
  const { apply } = useGameCommands();
  const nameOf = useNameOf();
  return (
    <Button
      label={`Send in ${nameOf(player)}`}
      text="Send in"
      kind="accent"
      icon="swap"
      paddingHorizontal="m"
      onPress={() => apply({ type: 'pinchHit', player })}
    />
  );
}
