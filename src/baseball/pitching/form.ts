import type { Outing } from '../scoring/state';
import { ratio, type Rate } from '../stats/rates';

export const RECENT_PITCHES = 15;

/** Assumed: a fall in strike rate this large is worth a coach's look. */
const FADING_DROP = 0.15;

interface StrikeRates {
  game: Rate;
  /** Over his last `RECENT_PITCHES`. Null until he has thrown that many. */
  recent: Rate;
  isFading: boolean;
}

const strikeRate = (sequence: string) =>
  ratio(sequence.replaceAll('B', '').length, sequence.length);

/** Of the pitches seen: a count set by hand adds pitches that are neither ball nor strike. */
export function strikeRates({ sequence }: Pick<Outing, 'sequence'>): StrikeRates {
  const game = strikeRate(sequence);
  const recent =
    sequence.length < RECENT_PITCHES ? null : strikeRate(sequence.slice(-RECENT_PITCHES));
  const isFading = game !== null && recent !== null && game - recent >= FADING_DROP;
  return { game, recent, isFading };
}

/** Which time through the order the next batter belongs to: the tenth of nine starts the second. */
export const timeThroughOrder = (battersFaced: number, battersInOrder: number) =>
  Math.floor(battersFaced / Math.max(1, battersInOrder)) + 1;
