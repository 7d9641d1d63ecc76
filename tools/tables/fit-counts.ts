import { byEnding, type Ending } from '../../src/baseball/expectancy/endings';
import {
  normalizePitchChances,
  type CountModel,
  type PitchChances,
} from '../../src/baseball/expectancy/plate-model';
import {
  afterBall,
  afterStrike,
  COUNTS,
  entry,
  FRESH_COUNT,
  type Count,
} from '../../src/baseball/expectancy/states';
import type { Appearance } from './observed-plays';

function fitPitches(appearances: readonly Appearance[]): PitchChances[] {
  const tallies = COUNTS.map(() => ({
    ball: 0,
    calledStrike: 0,
    miss: 0,
    foul: 0,
    ends: byEnding(() => 0),
  }));
  for (const { pitches, ending } of appearances) {
    for (const { count, kind, failedBunt } of pitches) {
      if (kind === 'ends') entry(tallies, count).ends[ending]++;
      else if (!failedBunt) entry(tallies, count)[kind]++;
    }
  }
  return tallies.map(normalizePitchChances);
}

/** What each pitch does by count, and from that how an appearance ends from each count. */
export function fitCounts(appearances: readonly Appearance[]): CountModel[] {
  const pitches = fitPitches(appearances);

  const endedBy = (last: Ending) => ({
    endings: byEnding((ending) => Number(ending === last)),
    exposure: 0,
  });

  function from(count: Count): CountModel {
    const pitch = entry(pitches, count);
    const [ballCount, strikeCount] = [afterBall(count), afterStrike(count)];
    const ball = ballCount === null ? endedBy('walk') : from(ballCount);
    const strike = strikeCount === null ? endedBy('strikeout') : from(strikeCount);
    const caughtStrike = pitch.calledStrike + pitch.miss;
    // A two-strike foul changes nothing, so the other pitches share its chance.
    const [strikeChance, scale] =
      strikeCount === null ? [caughtStrike, 1 - pitch.foul] : [caughtStrike + pitch.foul, 1];
    const next = (now: number, afterBall: number, afterStrike: number) =>
      (now + pitch.ball * afterBall + strikeChance * afterStrike) / scale;
    const livePitch =
      (ballCount === null ? 0 : pitch.ball) + (strikeCount === null ? 0 : caughtStrike);
    return {
      pitch,
      endings: byEnding((end) => next(pitch.ends[end], ball.endings[end], strike.endings[end])),
      exposure: next(livePitch, ball.exposure, strike.exposure),
    };
  }

  const fullExposure = from(FRESH_COUNT).exposure;
  return COUNTS.map(from).map((count) => ({ ...count, exposure: count.exposure / fullExposure }));
}
