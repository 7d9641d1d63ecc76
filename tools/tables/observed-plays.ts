import type { Ending } from '../../src/baseball/expectancy/endings';
import {
  afterBall,
  afterStrike,
  FRESH_COUNT,
  stateOf,
  type Count,
  type State,
} from '../../src/baseball/expectancy/states';
import { BASES, type Base, type Situation } from '../../src/baseball/vocabulary';
import { readTable, seasonDir } from '../mlb/files';

export interface ObservedPitch {
  /** The count that it was thrown in. */
  count: Count;
  kind: 'ball' | 'calledStrike' | 'miss' | 'foul' | 'ends';
  failedBunt: 'fouled' | 'missed' | null;
  isRunnerGoing: boolean;
}

/** One row of the play-by-play, as the models see it. */
export interface ObservedPlay {
  season: number;
  game: string;
  date: string;
  battingTeam: string;
  fieldingTeam: string;
  didBattingTeamWin: boolean;
  /** Before the play, with the count left at 0–0. */
  situation: Situation;
  from: State;
  to: State;
  runs: number;
  /** Null for a play that leaves the batter at the plate. */
  ending: Ending | null;
  /** Every pitch of the appearance so far. */
  pitches: readonly ObservedPitch[];
  isBunt: boolean;
  isIntentionalWalk: boolean;
  isPinchHitter: boolean;
  isPitcherBatting: boolean;
  batter: string;
  pitcher: string;
  isSameHand: boolean;
  isLeftHandedPitcher: boolean;
  /** Indexed by base, with the batter at 0. */
  runners: readonly string[];
  destinations: readonly number[];
  /** Who stole or was caught stealing, lead runner first. */
  stealing: readonly Base[];
}

type PlayRow = Record<
  | `${'GAME' | 'BAT' | 'PIT' | 'BAT_HOME' | 'BAT_LAST' | 'BAT_DEST'}_ID`
  | `${'INN' | 'OUTS' | 'AWAY_SCORE' | 'HOME_SCORE' | 'EVENT_OUTS' | 'EVENT_RUNS'}_CT`
  | `${'START_BASES' | 'END_BASES' | 'EVENT' | 'BATTEDBALL' | 'BAT_FLD' | 'BAT_HAND' | 'PIT_HAND'}_CD`
  | `${'BAT_EVENT' | 'BUNT' | 'PH' | `RUN${Base}_${'SB' | 'CS'}`}_FL`
  | `RUN${Base}_DEST_ID`
  | `BASE${Base}_RUN_ID`
  | 'PITCH_SEQ_TX',
  string
>;
type GameRow = Record<
  'GAME_ID' | 'GAME_DT' | 'SCHED_INN_CT' | `${'AWAY' | 'HOME'}_${'TEAM_ID' | 'SCORE_CT'}`,
  string
>;

const INTENTIONAL_WALK = '15';
const ENDING_BY_EVENT: Record<string, Ending> = {
  3: 'strikeout',
  14: 'walk',
  [INTENTIONAL_WALK]: 'walk',
  16: 'walk',
  17: 'walk',
  18: 'error',
  20: 'single',
  21: 'double',
  22: 'triple',
  23: 'homeRun',
};

const PITCH_CODES = [
  ['ball', 'BIPV'],
  ['calledStrike', 'CKA'],
  ['miss', 'SMQTOL'],
  ['foul', 'FR'],
  ['ends', 'XYH'],
] as const;
const FAILED_BUNTS: Record<string, ObservedPitch['failedBunt']> = {
  L: 'fouled',
  M: 'missed',
  O: 'missed',
};

function readPitches(sequence: string): ObservedPitch[] {
  const pitches: ObservedPitch[] = [];
  let count: Count | null = FRESH_COUNT;
  let isRunnerGoing = false;
  for (const code of sequence) {
    if (code === '>') isRunnerGoing = true;
    const kind = PITCH_CODES.find(([, codes]) => codes.includes(code))?.[0];
    if (!kind || count === null) continue;
    pitches.push({ count, kind, failedBunt: FAILED_BUNTS[code] ?? null, isRunnerGoing });
    isRunnerGoing = false;
    if (kind === 'ball') count = afterBall(count);
    else count = afterStrike(count) ?? (kind === 'foul' ? count : null);
  }
  return pitches;
}

function endingOf(row: PlayRow): Ending | null {
  if (row.BAT_EVENT_FL !== 'T') return null;
  return ENDING_BY_EVENT[row.EVENT_CD] ?? (row.BATTEDBALL_CD === 'G' ? 'groundOut' : 'airOut');
}

function observe(
  season: number,
  row: PlayRow,
  game: GameRow,
  pitches: readonly ObservedPitch[],
): ObservedPlay {
  const [us, them] =
    row.BAT_HOME_ID === '1' ? (['HOME', 'AWAY'] as const) : (['AWAY', 'HOME'] as const);
  const [outs, bases] = [Number(row.OUTS_CT), Number(row.START_BASES_CD)];
  return {
    season,
    game: game.GAME_ID,
    date: game.GAME_DT,
    battingTeam: game[`${us}_TEAM_ID`],
    fieldingTeam: game[`${them}_TEAM_ID`],
    didBattingTeamWin: Number(game[`${us}_SCORE_CT`]) > Number(game[`${them}_SCORE_CT`]),
    situation: {
      innings: Number(game.SCHED_INN_CT),
      inning: Number(row.INN_CT),
      half: row.BAT_LAST_ID === '1' ? 'bottom' : 'top',
      outs,
      bases,
      balls: 0,
      strikes: 0,
      lead: Number(row[`${us}_SCORE_CT`]) - Number(row[`${them}_SCORE_CT`]),
    },
    from: stateOf(outs, bases),
    to: stateOf(outs + Number(row.EVENT_OUTS_CT), Number(row.END_BASES_CD)),
    runs: Number(row.EVENT_RUNS_CT),
    ending: endingOf(row),
    pitches,
    isBunt: row.BUNT_FL === 'T',
    isIntentionalWalk: row.EVENT_CD === INTENTIONAL_WALK,
    isPinchHitter: row.PH_FL === 'T',
    isPitcherBatting: row.BAT_FLD_CD === '1',
    batter: row.BAT_ID,
    pitcher: row.PIT_ID,
    isSameHand: row.BAT_HAND_CD === row.PIT_HAND_CD,
    isLeftHandedPitcher: row.PIT_HAND_CD === 'L',
    runners: [row.BAT_ID, row.BASE1_RUN_ID, row.BASE2_RUN_ID, row.BASE3_RUN_ID],
    destinations: [row.BAT_DEST_ID, row.RUN1_DEST_ID, row.RUN2_DEST_ID, row.RUN3_DEST_ID].map(
      Number,
    ),
    stealing: BASES.filter(
      (base) => row[`RUN${base}_SB_FL`] === 'T' || row[`RUN${base}_CS_FL`] === 'T',
    ).reverse(),
  };
}

/** Every play of a season, game by game. */
export function observeSeason(season: number): ObservedPlay[] {
  const dir = seasonDir(season);
  const games = new Map(readTable<keyof GameRow>(dir, 'games').map((game) => [game.GAME_ID, game]));
  // Most sequences repeat, and sharing them halves the memory that four seasons take.
  const sequences = new Map<string, ObservedPitch[]>();
  return readTable<keyof PlayRow>(dir, 'plays').map((row) => {
    const game = games.get(row.GAME_ID);
    if (!game) throw new Error(`${dir} has plays for ${row.GAME_ID}, but no such game.`);
    const pitches = sequences.get(row.PITCH_SEQ_TX) ?? readPitches(row.PITCH_SEQ_TX);
    sequences.set(row.PITCH_SEQ_TX, pitches);
    return observe(season, row, game, pitches);
  });
}

export type Appearance = ObservedPlay & { ending: Ending };

/** An appearance in which the batter was free to hit: no bunt and no intentional walk. */
export const isSwingingAway = (play: ObservedPlay): play is Appearance =>
  play.ending !== null && !play.isBunt && !play.isIntentionalWalk;
