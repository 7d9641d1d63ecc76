import type { EventId } from '../../src/baseball/scoring/events';
import type { Game } from '../../src/baseball/scoring/game';
import { playOf } from '../../src/baseball/scoring/plays/outcome';
import { pitchOf } from '../../src/baseball/scoring/plays/pitch';
import { isBatterResult, type Result } from '../../src/baseball/scoring/results';
import { placedOn } from '../../src/baseball/scoring/runners';
import { clubOf, playerId, type Club, type PlayRow, type RecordedGame } from '../mlb/season';
import { seenPlays, type SeenPlay } from '../mlb/seen-play';
import { setupOf } from '../mlb/setup';
import { appendEntryInPlace } from './append-in-place';
import { isAutomatic, lettersOf, tapPitch, tapResult } from './pitches';
import { correctLastPlay, type Fit } from './runners';
import { Scorer, type Step } from './scorer';
import { substitute } from './substitutions';

export interface ScoredGame {
  game: Game;
  /** Everything done on screen after Start. */
  steps: Step[];
  /** The fewest taps that any scorebook could take. */
  floor: number;
  /** For each appearance that ended with runners on. */
  fits: Fit[];
  /** The plays that each row became, by its `EVENT_ID`. */
  events: Map<string, EventId[]>;
}

/** A row's sequence repeats that of the row before it, if both are in one appearance. */
function lettersAlreadyTapped(row: PlayRow, previous: PlayRow | undefined): number {
  const carriesOn = previous?.BAT_EVENT_FL === 'F' && previous.BAT_HOME_ID === row.BAT_HOME_ID;
  return carriesOn ? lettersOf(previous.PITCH_SEQ_TX).length : 0;
}

/** Parts a row's new letters into those tapped before the play, and the play's own. */
function splitLetters(letters: string, result: Result) {
  const last = letters.slice(-1);
  if (result === 'intentionalWalk' && last === 'V')
    return { earlier: letters.replace(/V+$/, ''), own: '' };
  const endsOnCall = result === 'walk' || result === 'strikeout';
  const hasOwn = pitchOf({ result }) && (endsOnCall || !isAutomatic(last));
  return hasOwn ? { earlier: letters.slice(0, -1), own: last } : { earlier: letters, own: '' };
}

/** A pitcher due to be the tiebreak runner may be spared, and the batter before him sent out. */
function chooseTiebreakRunners(scorer: Scorer, game: RecordedGame, row: PlayRow, after: string) {
  const { runners, teams, battingSide } = scorer.state;
  const chosen = runners.flatMap(({ id, base, player: placed }) => {
    if (id !== placedOn(base)) return [];
    const onBase = row[`BASE${base}_RUN_ID`];
    const pinchRunner = game.subs.find((sub) => sub.EVENT_ID === after && sub.SUB_ID === onBase);
    const player = pinchRunner
      ? teams[battingSide].lineup[Number(pinchRunner.SUB_LINEUP_ID) - 1]?.player
      : playerId(game, clubOf(row.BAT_HOME_ID), onBase);
    return player && player !== placed ? { base, player } : [];
  });
  if (chosen.length > 0) scorer.take({ type: 'chooseTiebreakRunners', runners: chosen });
}

function followBattingOrder(scorer: Scorer, row: PlayRow): void {
  const slot = Number(row.BAT_LINEUP_ID) - 1;
  const { teams, battingSide } = scorer.state;
  if (teams[battingSide].dueUp !== slot) scorer.take({ type: 'correct', correction: { slot } });
}

function scorePlay(scorer: Scorer, { result, outcome, errors }: SeenPlay, letter: string) {
  const seen = { ...playOf(scorer.state, result, outcome), errors: errors || undefined };
  if (pitchOf(seen) && (!letter || isAutomatic(letter))) seen.noPitch = true;
  tapResult(scorer, result, letter);
  return { fit: correctLastPlay(scorer, seen), id: scorer.state.lastPlay };
}

function scoreRow(scorer: Scorer, game: RecordedGame, row: PlayRow, previous?: PlayRow) {
  const plays = seenPlays(row);
  const result = plays[0]?.result ?? 'advance';
  const tapped = lettersAlreadyTapped(row, previous);
  const { earlier, own } = splitLetters(lettersOf(row.PITCH_SEQ_TX).slice(tapped), result);
  const after = previous?.EVENT_ID ?? '0';

  chooseTiebreakRunners(scorer, game, row, after);
  followBattingOrder(scorer, row);
  let done = 0;
  const tapUpTo = (end: number) => {
    for (; done < Math.min(end, earlier.length); done++) tapPitch(scorer, earlier.charAt(done));
  };
  for (const sub of game.subs.filter(({ EVENT_ID }) => EVENT_ID === after)) {
    tapUpTo(lettersOf(sub.PITCH_SEQ_TX).length - tapped);
    substitute(scorer, game, sub);
  }
  tapUpTo(earlier.length);

  const scored = plays.map((play) => scorePlay(scorer, play, own));
  return {
    floor: earlier.length + own.length + Number(!own || !isBatterResult(result)),
    fit: isBatterResult(result) && row.START_BASES_CD !== '0' ? scored[0]?.fit : undefined,
    events: [row.EVENT_ID, scored.flatMap(({ id }) => id ?? [])] as const,
  };
}

/** Scores a recorded game through the app's gestures, as the coach of `ours`. */
export function scoreGame(recorded: RecordedGame, ours: Club = 'HOME'): ScoredGame {
  const { plays, subs } = recorded;
  const scorer = new Scorer(setupOf(recorded, ours), appendEntryInPlace);
  const rows = plays.map((row, index) => {
    try {
      return scoreRow(scorer, recorded, row, plays[index - 1]);
    } catch (cause) {
      throw new Error(`EVENT_ID ${row.EVENT_ID} (${row.EVENT_TX}): ${String(cause)}`, {
        cause,
      });
    }
  });
  for (const sub of subs)
    if (sub.EVENT_ID === plays.at(-1)?.EVENT_ID) substitute(scorer, recorded, sub);
  if (scorer.state.status !== 'final') scorer.take({ type: 'end', reason: 'called' });
  return {
    game: scorer.game,
    steps: scorer.steps,
    floor: rows.reduce((sum, { floor }) => sum + floor, 0),
    events: new Map(rows.map(({ events }) => events)),
    fits: rows.flatMap(({ fit }) => fit ?? []),
  };
}
