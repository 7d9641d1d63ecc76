import {
  basesOn,
  HOME,
  isBase,
  isForced,
  occupiedBases,
  OUT,
  OUTS_PER_HALF,
  PLATE,
} from '../../src/baseball/bases/bases';
import type { Destination, Origin } from '../../src/baseball/bases/bases';
import { DESTINATION_LETTERS, type Outcome } from '../../src/baseball/scoring/plays/outcome';
import { hitBases, isAward, isBatterResult, usualCause } from '../../src/baseball/scoring/results';
import type { Cause, Misplay, Result } from '../../src/baseball/scoring/results';
import type { Base } from '../../src/baseball/vocabulary';
import type { PlayRow } from './season';

export interface SeenMove {
  from: Origin;
  to: Destination;
  /** Left out, the result's usual cause. */
  cause?: Cause;
  misplay?: Misplay;
}

const RESULTS_BY_CODE: Record<string, Result> = {
  3: 'strikeout',
  4: 'steal',
  5: 'indifference',
  6: 'caughtStealing',
  8: 'pickoff',
  9: 'wildPitch',
  10: 'passedBall',
  11: 'balk',
  12: 'advance',
  13: 'droppedFoul',
  14: 'walk',
  15: 'intentionalWalk',
  16: 'hitByPitch',
  17: 'interference',
  18: 'error',
  19: 'fieldersChoice',
  20: 'single',
  21: 'double',
  22: 'triple',
  23: 'homeRun',
};

const OUTS_BY_BATTED_BALL: Record<string, Result> = { F: 'flyOut', P: 'flyOut', L: 'lineOut' };

function resultOf(row: PlayRow): Result {
  const coded = RESULTS_BY_CODE[row.EVENT_CD];
  const outs = Number(row.EVENT_OUTS_CT);
  if (row.SH_FL === 'T') return 'sacrificeBunt';
  if (row.SF_FL === 'T') return 'sacrificeFly';
  if (coded === 'pickoff' && row.EVENT_TX.startsWith('POCS')) return 'caughtStealing';
  if (coded === 'advance' && outs > 0) return 'runnerOut';
  if (coded && coded !== 'fieldersChoice') return coded;
  if (outs === OUTS_PER_HALF) return 'triplePlay';
  if (outs === 2 && row.EVENT_TX.includes('GDP')) return 'doublePlay';
  if (coded || row.EVENT_TX.includes('/FO')) return 'fieldersChoice';
  if (row.BAT_DEST_ID !== '0') return outs === 0 ? 'error' : 'fieldersChoice';
  return OUTS_BY_BATTED_BALL[row.BATTEDBALL_CD] ?? 'groundOut';
}

/** What the event's text says of one runner's advance: `1-3(E9)`, `2XH(82)`. */
function advanceText(row: PlayRow, from: Origin): string {
  const advances = row.EVENT_TX.split('.')[1]?.split(';') ?? [];
  return advances.find((advance) => advance.startsWith(from === PLATE ? 'B' : `${from}`)) ?? '';
}

function misplayOn(row: PlayRow, from: Origin, to: Destination): Misplay | undefined {
  const text = advanceText(row, from);
  if (to === OUT || !/E\d/.test(text)) return undefined;
  return /\dE\d/.test(text) ? 'missedOut' : 'extraBase';
}

function looseBall(row: PlayRow) {
  if (row.WP_FL === 'T') return 'wildPitch';
  return row.PB_FL === 'T' ? 'passedBall' : undefined;
}

function batterMove(row: PlayRow, result: Result): SeenMove {
  const to = basesOn(PLATE, Number(row.BAT_DEST_ID));
  const move: SeenMove = { from: PLATE, to, misplay: misplayOn(row, PLATE, to) };
  if (to === OUT) return move;
  // The batter of a walk-off double is sometimes written down as stopping at first.
  if (hitBases(result) > 0) return { ...move, to: basesOn(PLATE, Math.max(to, hitBases(result))) };
  if (isAward(result)) return { ...move, cause: to > 1 ? looseBall(row) : undefined };
  if (result === 'error') return { from: PLATE, to };
  if (result === 'strikeout' && looseBall(row)) return { ...move, cause: looseBall(row) };
  const reachedOnError =
    /^\d*E\d/.test(row.EVENT_TX) || (move.misplay && (to === 1 || result === 'strikeout'));
  return reachedOnError ? { from: PLATE, to, cause: 'error' } : move;
}

function runnerMove(row: PlayRow, result: Result, from: Base): SeenMove {
  const to = basesOn(PLATE, Number(row[`RUN${from}_DEST_ID`]));
  const misplay = misplayOn(row, from, to);
  if (row[`RUN${from}_SB_FL`] === 'T') return { from, to, cause: 'steal', misplay };
  if (row[`RUN${from}_CS_FL`] === 'T') {
    return { from, to, cause: 'caughtStealing', misplay: to === OUT ? undefined : 'missedOut' };
  }
  if (to === OUT) return { from, to, cause: row[`RUN${from}_PK_FL`] === 'T' ? 'pickoff' : 'play' };
  if (to === from) return { from, to };

  const isPushed = isAward(result) && isForced(Number(row.START_BASES_CD), from) && to === from + 1;
  if (looseBall(row) && !isPushed) return { from, to, cause: looseBall(row), misplay };
  if (result === 'balk' || result === 'indifference') return { from, to, misplay };
  if (!isBatterResult(result) || result === 'strikeout') {
    return { from, to, cause: row.ERR_CT === '0' ? 'play' : 'error' };
  }
  // A fielder's choice that retires no one went wrong on the runner whom the error is written on.
  const wasTheChoice = misplay && /^FC/.test(row.EVENT_TX) && row.EVENT_OUTS_CT === '0';
  return { from, to, misplay: wasTheChoice ? 'missedOut' : misplay };
}

export function outcomeOf(result: Result, moves: readonly SeenMove[]): Outcome {
  const word = ({ from, to, cause, misplay }: SeenMove) => {
    const trip = `${from === PLATE ? 'B' : from}-${DESTINATION_LETTERS.charAt(to)}`;
    return [trip, cause !== usualCause(result) && cause, misplay].filter(Boolean).join(':');
  };
  return moves.map(word).join(' ');
}

/** Leaves out runners who hold and, after a third out, those whose running changes no figure. */
export function movesThatMatter(moves: readonly SeenMove[], outsBefore: number): SeenMove[] {
  const endsHalf = outsBefore + moves.filter(({ to }) => to === OUT).length >= OUTS_PER_HALF;
  return moves.filter(({ from, to, cause = 'play', misplay }) => {
    if (from === PLATE || to === OUT || to === HOME || misplay) return true;
    return to !== from && (!endsHalf || cause !== 'play');
  });
}

export interface SeenPlay {
  result: Result;
  outcome: Outcome;
  errors: number;
}

/**
 * What a scorer in the stand sees of a row, with no ruling on RBI or earned runs. It is one play,
 * but for a steal followed by a wild pitch, which is two, and a row on which nothing happens.
 */
export function seenPlays(row: PlayRow): SeenPlay[] {
  const result = resultOf(row);
  const moves = occupiedBases(Number(row.START_BASES_CD)).map((base) =>
    runnerMove(row, result, base),
  );
  if (isBatterResult(result)) moves.push(batterMove(row, result));
  const play = (name: Result, itsMoves: SeenMove[], errors = Number(row.ERR_CT)): SeenPlay => ({
    result: name,
    outcome: outcomeOf(name, movesThatMatter(itsMoves, Number(row.OUTS_CT))),
    errors,
  });

  const loose = looseBall(row);
  if (loose && loose !== result && !moves.some(({ cause }) => cause === loose)) {
    const stolen = moves.map((move) =>
      move.cause === 'steal'
        ? { from: move.from, to: basesOn(move.from, 1), cause: move.cause }
        : move,
    );
    const further = moves.flatMap(({ from, to, cause, misplay }) => {
      const reached = from + 1;
      return cause === 'steal' && isBase(reached) ? { from: reached, to, misplay } : [];
    });
    return [play(result, stolen, 0), play(loose, further)];
  }
  return [play(result, moves)].filter(({ outcome, errors }) => outcome || errors);
}
