import { basesOn, HOME, isForced, occupiedBases, OUT, PLATE } from '../../src/baseball/bases/bases';
import type { Destination } from '../../src/baseball/bases/bases';
import type { PlayPad } from '../../src/baseball/scoring/propose/likely-plays';
import { hitBases, type Cause } from '../../src/baseball/scoring/results';
import type { Base, BaseMask } from '../../src/baseball/vocabulary';
import type { SeenMove } from '../mlb/seen-play';

/**
 * What could happen on a pad, from baseball sense, likeliest first. These fill the table where the
 * play-by-play is thin or silent. Some will not fit the bases and outs, and are dropped there.
 */
export function plausibleMoves(pad: PlayPad, bases: BaseMask): SeenMove[][] {
  const leadFirst = occupiedBases(bases);
  const trailFirst = [...leadFirst].reverse();
  const lead = leadFirst.slice(0, 1);
  const homeLast = [...leadFirst].sort((a, b) => Number(a === 3) - Number(b === 3));
  const pairs = trailFirst.flatMap((a) => trailFirst.filter((b) => b > a).map((b) => [a, b]));

  const go = (who: Base[], count: number, cause?: Cause): SeenMove[] =>
    who.map((from) => ({ from, to: basesOn(from, count), cause }));
  const out = (who: Base[], cause?: Cause): SeenMove[] =>
    who.map((from) => ({ from, to: OUT, cause }));
  const batter = (to: Destination, cause?: Cause): SeenMove => ({ from: PLATE, to, cause });
  const but = (who: Base[]) => leadFirst.filter((base) => !who.includes(base));
  const all = (count: number, cause?: Cause) => go(leadFirst, count, cause);
  const forced = go(
    leadFirst.filter((base) => isForced(bases, base)),
    1,
  );
  const each = (who: Base[], moves: (one: Base[]) => SeenMove[]) =>
    who.map((base) => moves([base]));
  const after = (own: SeenMove, ...choices: SeenMove[][]) =>
    choices.map((moves) => [...moves, own]);
  const overthrown = (move: SeenMove): SeenMove => ({ ...move, misplay: 'extraBase' });
  const someGo = [...each(homeLast, (one) => go(one, 1)), ...pairs.map((pair) => go(pair, 1))];

  switch (pad) {
    case 'homeRun':
      return after(batter(HOME), all(HOME));
    case 'single':
    case 'double':
    case 'triple': {
      const worth = hitBases(pad);
      const others = go(but(lead), worth);
      const leadTries = [
        [...go(lead, worth + 1), ...others],
        [...out(lead), ...others],
      ];
      return [
        ...after(batter(basesOn(PLATE, worth)), all(worth), all(worth + 1), ...leadTries),
        ...after(overthrown(batter(basesOn(worth, 1))), all(worth + 1)),
        ...after(batter(OUT), all(worth)),
      ];
    }
    case 'walk':
      return [
        ...after(batter(1), forced, all(1)),
        ...after(batter(2, 'wildPitch'), all(2, 'wildPitch')),
      ];
    case 'intentionalWalk':
    case 'hitByPitch':
    case 'interference':
      return after(batter(1), forced);
    case 'strikeout':
      return [
        ...after(batter(OUT), [], all(1, 'wildPitch'), out(lead, 'caughtStealing')),
        ...plausibleMoves('droppedThird', bases),
      ];
    case 'droppedThird':
      return [
        ...after(batter(1, 'wildPitch'), all(1, 'wildPitch')),
        ...after(batter(1, 'passedBall'), all(1, 'passedBall')),
        [batter(OUT)],
        ...after(batter(1, 'error'), forced),
      ];
    case 'groundOut':
      return after(batter(OUT), forced, all(1), [], ...each(leadFirst, out));
    case 'flyOut':
    case 'lineOut':
      return after(batter(OUT), [], ...someGo, ...each(trailFirst, out));
    case 'batterInterference':
      return after(batter(OUT), [], ...each(leadFirst, out));
    case 'doublePlay':
      return [
        ...after(batter(OUT), ...each(trailFirst, out)),
        ...after(batter(OUT), ...each(trailFirst, (one) => [...out(one), ...go(but(one), 1)])),
        ...after(batter(1), ...pairs.map((pair) => out(pair))),
      ];
    case 'triplePlay':
      return [
        ...after(batter(OUT), ...pairs.map((pair) => out(pair))),
        [...out(leadFirst), batter(1)],
      ];
    case 'fieldersChoice':
      return after(
        batter(1),
        ...each(leadFirst, (one) => [...out(one), ...go(but(one), 1)]),
        all(1),
        forced,
      );
    case 'sacrificeBunt':
      return [batter(OUT), batter(1), batter(1, 'error')]
        .flatMap((own) => after(own, all(1)))
        .concat(after(batter(OUT), ...someGo));
    case 'sacrificeFly': {
      const everyoneTags = [...go(lead, HOME), ...go(but(lead), 1)];
      return [
        ...after(batter(OUT), go(lead, HOME), everyoneTags),
        ...after(batter(1, 'error'), everyoneTags),
      ];
    }
    case 'error':
      return [
        ...after(batter(1), all(1), forced, all(2)),
        ...after(batter(2), all(2)),
        ...after(batter(3), all(3)),
      ];
    case 'steal':
      return [...someGo, all(1), ...each(homeLast, (one) => go(one, 2).map(overthrown))];
    case 'caughtStealing':
    case 'runnerOut':
      return [
        ...each(homeLast, out),
        ...each(homeLast, (one) => [...out(one), ...go(but(one), 1, 'play')]),
      ];
    case 'pickoff':
      return [...each(trailFirst, out), all(1, 'error')];
    case 'wildPitch':
    case 'passedBall':
      return [all(1), ...someGo, all(2)];
    case 'balk':
      return [all(1)];
    case 'indifference':
      return [go(but([3]), 1), ...someGo, all(1)];
    case 'advance':
      return [all(1), ...each(homeLast, (one) => go(one, 1)), all(1, 'error'), all(2)];
    case 'runScored':
      return [
        go(lead, HOME),
        [...go(lead, HOME), ...go(but(lead), 1)],
        go(lead, HOME, 'error'),
        go(lead, HOME, 'wildPitch'),
        go(lead, HOME, 'passedBall'),
      ];
    case 'droppedFoul':
      return [[]];
  }
}
