import { PAD_NAMES } from '../../../baseball/scoring/pads';
import type { GameState } from '../../../baseball/scoring/state';
import { useGameSelector } from '../../../state/game';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';

const MOST_SHOWN = 9;

/** "This batter: Ball, Strike, Foul", the latest pitches of a long turn. */
function trailOf({ halves }: GameState): string {
  const entries = halves.at(-1)?.entries ?? [];
  const pitches = entries
    .slice(entries.findLastIndex(({ appearance }) => appearance) + 1)
    .flatMap(({ event, applied }) =>
      applied && event.type === 'pitch' ? PAD_NAMES[event.call] : [],
    );
  if (pitches.length === 0) return '';
  const cut = pitches.length > MOST_SHOWN ? '… ' : '';
  return `This batter: ${cut}${pitches.slice(-MOST_SHOWN).join(' · ')}`;
}

/** Shows that a tap was taken even when the count stands still, as on a foul with two strikes. */
export function PitchTrail() {
  const { detail } = useSizes();
  const trail = useGameSelector(({ state }) => trailOf(state));
  return (
    <FittedText variant={detail} color="muted" numberOfLines={2} flex={1} paddingLeft="xs">
      {trail}
    </FittedText>
  );
}
