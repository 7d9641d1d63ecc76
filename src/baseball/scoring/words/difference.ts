import { OUT, OUTS_PER_HALF, PLATE } from '../../bases/bases';
import { baseName } from '../../bases/names';
import type { Play } from '../events';
import { sceneOf } from '../log';
import { playOut } from '../plays/play-out';
import { outsOn } from '../plays/scene';
import { usualCause, type Cause } from '../results';
import { reachedOn } from '../runners';
import type { AppliedMove, LogEntry, NameOf } from '../state';
import { destinationPhrase } from './moves';

const CAUSE_TAGS: Record<Cause, string> = {
  play: '',
  steal: '(SB)',
  caughtStealing: '(CS)',
  pickoff: '(pickoff)',
  wildPitch: '(WP)',
  passedBall: '(PB)',
  balk: '(balk)',
  indifference: '(DI)',
  error: 'on error',
  throw: 'on throw',
};

function shortPhrase(move: AppliedMove, usual: Cause): string {
  const { cause, misplay, to } = move;
  const where = misplay === 'missedOut' ? `safe at ${baseName(to)}` : destinationPhrase(move);
  return [where, cause !== usual && CAUSE_TAGS[cause], misplay && CAUSE_TAGS.error]
    .filter(Boolean)
    .join(' ');
}

/** What `play` would change about the logged play, in a few words. Empty if nothing. */
export function describeDifference(entry: LogEntry, play: Play, nameOf: NameOf): string {
  const { event, batter, slot, pitcher } = entry;
  if (!batter) return '';
  const batterRunner = { id: reachedOn(event.id), player: batter, slot, pitcher };
  const { moves } = playOut(sceneOf(entry), play, batterRunner);
  const usual = usualCause(play.result);
  const endsHalf = entry.before.outs + outsOn(moves) >= OUTS_PER_HALF;

  return [...entry.runners, { ...batterRunner, base: PLATE } as const]
    .flatMap(({ id, player, base }) => {
      const [was, now] = [entry.moves, moves].map((all) => all.find(({ runner }) => runner === id));
      const [before, after = ''] = [was, now].map((move) =>
        move ? shortPhrase(move, usual) : destinationPhrase({ from: base, to: base }),
      );
      // When another runner is the one put out, it goes without saying that this one was not.
      const isImplied =
        was?.to === OUT &&
        (endsHalf ? !now?.run && now?.to !== OUT : !now) &&
        outsOn(moves) >= outsOn(entry.moves);
      return before === after || isImplied ? [] : `${nameOf(player)} ${after}`;
    })
    .join(', ');
}
