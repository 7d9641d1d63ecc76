import type { PlayerId } from '../../baseball/vocabulary';
import { useGameCommands } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Button } from '../../ui/Button';

/** Makes the substitution that a pinch-hitter call has named. */
export function SendInButton({ player, onDone }: { player: PlayerId; onDone?: () => void }) {
  const { apply } = useGameCommands();
  const nameOf = useNameOf();

  async function sendIn() {
    const { ok } = await apply({ type: 'pinchHit', player });
    if (ok) onDone?.();
  }

  return (
    <Button
      label={`Send in ${nameOf(player)}`}
      text="Send in"
      kind="accent"
      icon="swap"
      paddingHorizontal="m"
      onPress={sendIn}
    />
  );
}
