import { BALLS_FOR_WALK, STRIKES_FOR_OUT } from '../../src/baseball/bases/bases';
import type { Correction } from '../../src/baseball/scoring/events';
import type { Pad } from '../../src/baseball/scoring/pads';
import type { PitchCall, Result } from '../../src/baseball/scoring/results';
import { otherSide } from '../../src/baseball/vocabulary';
import type { Scorer } from './scorer';

const FULL_COUNT = { balls: BALLS_FOR_WALK - 1, strikes: STRIKES_FOR_OUT - 1 };

/** The pitches and automatic calls of a sequence, a letter each. */
export const lettersOf = (sequence: string) => sequence.replace(/[^A-MO-Z]/g, '');

export const isAutomatic = (letter: string) => letter === 'V' || letter === 'A';

/** A pitch of unknown kind is tapped as a foul, which counts it and cannot end the appearance. */
function callOf(letter: string): PitchCall {
  if (isAutomatic(letter)) return letter === 'V' ? 'autoBall' : 'autoStrike';
  if ('BIP'.includes(letter)) return 'ball';
  return 'CKSMQTO'.includes(letter) ? 'strike' : 'foul';
}

/** Follows an umpire who has lost count. The pitch count is right, and stays. */
function setCount(scorer: Scorer, count: Correction): void {
  const { teams, battingSide, pitcher } = scorer.state;
  const outing = teams[otherSide(battingSide)].outings.find((own) => own.pitcher === pitcher);
  scorer.take({ type: 'correct', correction: { ...count, pitches: outing?.line.pitches } });
}

/** Taps a pitch after which the batter stayed up. */
export function tapPitch(scorer: Scorer, letter: string): void {
  const pad = callOf(letter);
  const count = pad === 'ball' || pad === 'autoBall' ? 'balls' : 'strikes';
  if (pad !== 'foul' && scorer.state.situation[count] === FULL_COUNT[count]) {
    setCount(scorer, { [count]: FULL_COUNT[count] - 1 });
  }
  scorer.take({ type: 'pad', pad });
}

function padFor(result: Result, letter: string): Pad {
  if (result === 'walk') return letter === 'V' ? 'autoBall' : 'ball';
  if (result !== 'strikeout') return result;
  if (letter === 'L') return 'foulBunt';
  return letter === 'A' ? 'autoStrike' : 'strike';
}

/** Taps the pad that scores `result`. `letter` is the play's own pitch, or empty. */
export function tapResult(scorer: Scorer, result: Result, letter: string): void {
  if (result === 'walk' || result === 'strikeout') {
    const count = result === 'walk' ? 'balls' : 'strikes';
    if (scorer.state.situation[count] < FULL_COUNT[count])
      setCount(scorer, { [count]: FULL_COUNT[count] });
  }
  scorer.take({ type: 'pad', pad: padFor(result, letter) });
}
