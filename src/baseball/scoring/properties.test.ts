import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxScore } from '../stats/box-score';
import { otherSide, SIDES } from '../vocabulary';
import { appendEntry, loadGame, stateOf, undoLast } from './game';
import { journalSchema } from './journal';
import { logOf } from './log';
import { propose } from './propose/propose';
import { editedGameArbitrary, scoredGameArbitrary } from './testing/arbitrary-game';
import { perform } from './testing/play';
import { describeEntry } from './words/describe';

const SAMPLING = { seed: 20270417, numRuns: 100 };
const scoredGames = fc.sample(scoredGameArbitrary, SAMPLING);
const editedGames = fc.sample(editedGameArbitrary, SAMPLING);

const sumValues = (values) => values.reduce((total, value) => total + (value ?? 0), 0);
const sumColumn = (rows, column) => sumValues(rows.map(({ line }) => line[column]));

/** Returns each team's box score with the opposing pitchers, for every game in `games`. */
const getMatchups = (games) =>
  games.flatMap(({ state }) => {
    const { teams } = boxScore(state);
    return SIDES.map((side) => ({
      state,
      side,
      team: teams[side],
      pitchers: teams[otherSide(side)].pitchers,
    }));
  });

test('the incremental state equals a full replay of the stored journal', () => {
  for (const { journal, state } of editedGames) {
    const storedJournal = journalSchema.parse(JSON.parse(JSON.stringify(journal)));
    expect(stateOf(storedJournal)).toEqual(state);
  }
});

test('undo restores the previous state', () => {
  for (const { journal } of editedGames) {
    const previous = loadGame(journal.slice(0, -1));
    expect(undoLast(appendEntry(previous, journal.at(-1))).state).toEqual(previous.state);
  }
});

test('replay logs every event, even in reverse order', () => {
  for (const { journal, events } of editedGames) {
    const [, start, ...rest] = events;
    const state = stateOf([journal[0], { add: [start, ...rest.reverse()] }]);
    expect(logOf(state)).toHaveLength(events.length - 1);
  }
});

test('every log entry has a description', () => {
  const entries = editedGames.flatMap(({ state }) => logOf(state));
  const descriptions = entries.map((entry) => describeEntry(entry, (player) => player));
  expect(descriptions.filter((text) => /^$|undefined|null/.test(text))).toEqual([]);
});

test('every batter and tiebreak runner scores, is out or is left on base (rule 9.03(c))', () => {
  for (const { state, side, team, pitchers } of getMatchups(scoredGames)) {
    const isLive = state.status === 'live';
    const halves = state.halves.filter((half) => half.side === side && (half.begun || isLive));
    const tiebreakRunnerCount = halves.flatMap(({ placed }) => placed).length;
    const entries = halves.flatMap((half) => half.entries);
    const emptySlotCount = entries.filter(({ event }) => event.type === 'emptySlot').length;
    const onBaseCount = isLive && state.battingSide === side ? state.runners.length : 0;
    expect(sumColumn(team.batters, 'plateAppearances') + tiebreakRunnerCount + emptySlotCount).toBe(
      team.runs + team.leftOnBase + onBaseCount + sumColumn(pitchers, 'outs'),
    );
  }
});

test.each(['runs', 'hits', 'walks', 'strikeouts'])('batters and pitchers agree on %s', (column) => {
  for (const { team, pitchers } of getMatchups(scoredGames)) {
    expect(sumColumn(team.batters, column)).toBe(sumColumn(pitchers, column));
  }
});

test('the line score and the pitching lines sum to the score after any edit', () => {
  for (const { team, pitchers } of getMatchups(editedGames)) {
    expect(sumValues(team.innings)).toBe(team.runs);
    expect(sumColumn(pitchers, 'runs')).toBe(team.runs);
  }
});

test('earned runs are between zero and runs after any edit', () => {
  const outings = getMatchups(editedGames).flatMap(({ pitchers }) => pitchers);
  const invalid = outings.filter(({ line }) => line.earnedRuns < 0 || line.earnedRuns > line.runs);
  expect(invalid).toEqual([]);
});

test('every run is earned in a half without errors, passed balls or tiebreak runners', () => {
  const hasMisplay = ({ event, moves }) =>
    event.errors || moves.some(({ cause }) => cause === 'passedBall');
  const runs = [...scoredGames, ...editedGames]
    .flatMap(({ state }) => state.halves)
    .filter(({ placed, entries }) => placed.length === 0 && !entries.some(hasMisplay))
    .flatMap(({ entries }) => entries.flatMap(({ moves }) => moves))
    .flatMap(({ run }) => run ?? []);
  expect(new Set(runs.map(({ earned }) => earned))).toEqual(new Set([true]));
});

test('every repair of the first conflict is accepted', () => {
  for (const game of editedGames.filter(({ state }) => state.conflicts.length > 0)) {
    const { repair, otherRepair, reason } = game.state.conflicts[0];
    for (const { gesture, label } of otherRepair ? [repair, otherRepair] : [repair]) {
      expect(propose(game, gesture), `${reason} ${label}`).toMatchObject({ ok: true });
    }
  }
});

test('repeatedly applying the first repair removes all conflicts', () => {
  const conflictedGames = editedGames.filter(({ state }) => state.conflicts.length > 0);
  expect(conflictedGames.length).toBeGreaterThan(20);
  for (let game of conflictedGames) {
    const maxRepairCount = 2 * game.events.length;
    for (let count = 0; count < maxRepairCount && game.state.conflicts.length > 0; count++) {
      game = perform(game, game.state.conflicts[0].repair.gesture);
    }
    expect(game.state.conflicts).toEqual([]);
  }
});
