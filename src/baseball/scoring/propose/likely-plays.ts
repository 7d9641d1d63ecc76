import type { Situation } from '../../vocabulary';
import table from '../data/runner-outcomes.json';
import type { Play } from '../events';
import { playOf, type Outcome } from '../plays/outcome';
import type { Scene } from '../plays/scene';
import type { Result } from '../results';

/** The pads that move runners in ways of their own. */
export type PlayPad = Result | 'droppedThird';

/** Outcomes, likeliest first, by pad and then by `baseOutKey`. */
export type OutcomeTable = Partial<Record<PlayPad, Record<string, Outcome[]>>>;
const OUTCOMES: OutcomeTable = table;

export const baseOutKey = ({ bases, outs }: Pick<Situation, 'bases' | 'outs'>) =>
  `${bases}/${outs}`;

export const resultOf = (pad: PlayPad): Result => (pad === 'droppedThird' ? 'strikeout' : pad);

/** The ways in which the pad's play may have gone, likeliest first. */
export function likelyPlays(scene: Scene, pad: PlayPad): Play[] {
  const outcomes = OUTCOMES[pad]?.[baseOutKey(scene.situation)] ?? [];
  return outcomes.map((outcome) => playOf(scene, resultOf(pad), outcome));
}
