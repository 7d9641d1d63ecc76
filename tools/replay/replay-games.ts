import { readByGame, readRulings, readSeason, type RecordedGame } from '../mlb/season';
import { lineDifferences, linesOf, teamDifferences, type Line } from './lines';
import { applyRulings } from './rulings';
import { scoreGame, type ScoredGame } from './score-game';
import { tapsOf } from './scorer';
import { hasExpectedResults } from './validate-season';

export const emptyTally = () => ({
  games: 0,
  unscored: 0,
  taps: 0,
  floor: 0,
  corrections: 0,
  withRunners: 0,
  defaultFits: 0,
  offerFits: 0,
  comparedGames: 0,
  exactGames: 0,
  exactRbiGames: 0,
  exactRuledGames: 0,
  pitchingLines: 0,
  exactEarnedRunLines: 0,
});
export type Tally = ReturnType<typeof emptyTally>;

export interface GameReport {
  tally: Partial<Tally>;
  /** From automatic rulings only. */
  lines: Line[];
  /** What is wrong that no scorer's judgement explains. */
  faults: string[];
}

const readAnswers = (dir: string, ids: ReadonlySet<string>) => ({
  lines: readByGame<string>(dir, 'expected/lines', ids),
  rulings: readRulings(dir),
});
type Answers = ReturnType<typeof readAnswers>;

const effortOf = ({ steps, floor, fits }: ScoredGame): Partial<Tally> => ({
  games: 1,
  taps: steps.reduce((sum, step) => sum + tapsOf(step), 0),
  floor,
  corrections: steps.filter(({ type }) => type === 'correct').length,
  withRunners: fits.length,
  defaultFits: fits.filter((fit) => fit === 'default').length,
  offerFits: fits.filter((fit) => fit !== 'none').length,
});

function replayGame(recorded: RecordedGame, answers: Answers | null): GameReport {
  const { id } = recorded;
  const scored = scoreGame(recorded);
  const lines = linesOf(id, scored.game.state);
  if (!answers) return { tally: effortOf(scored), lines, faults: [] };

  const expected = answers.lines.get(id) ?? [];
  const ruled = applyRulings(scored, answers.rulings.get(id)).state;
  const automatic = [
    ...teamDifferences(recorded, scored.game.state),
    ...lineDifferences(lines, expected),
  ];
  const overridden = [
    ...teamDifferences(recorded, ruled),
    ...lineDifferences(linesOf(id, ruled), expected),
  ];
  const wrongIn = (name: string) => automatic.filter(({ column }) => column === name).length;
  const pitchingLines = expected.filter(({ P_G }) => P_G !== '0').length;
  const tally = {
    ...effortOf(scored),
    comparedGames: 1,
    exactGames: Number(automatic.length === wrongIn('B_RBI') + wrongIn('P_ER')),
    exactRbiGames: Number(wrongIn('B_RBI') === 0),
    exactRuledGames: Number(overridden.length === 0),
    pitchingLines,
    exactEarnedRunLines: pitchingLines - wrongIn('P_ER'),
  };
  return { tally, lines, faults: overridden.map(({ text }) => `${id}: ${text}`) };
}

/** Returns a report for each of `gameIds`, in order. A game that fails does not stop the rest. */
export function replayGames(directory: string, gameIds: readonly string[]): GameReport[] {
  const gameIdSet = new Set(gameIds);
  const answers = hasExpectedResults(directory) ? readAnswers(directory, gameIdSet) : null;
  const games = readSeason(directory, (row) => gameIdSet.has(row.GAME_ID));
  games.sort((a, b) => gameIds.indexOf(a.id) - gameIds.indexOf(b.id));
  return games.map((recorded) => {
    try {
      return replayGame(recorded, answers);
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      return {
        tally: { games: 1, unscored: 1 },
        lines: [],
        faults: [`${recorded.id}: ${message}`],
      };
    }
  });
}
