import { basesName } from '../bases/names';
import { counted, halfInningName, inningsPitched, percent } from '../format';
import type { Ending, GameState, TacticCall } from '../scoring/state';
import type { BattingLine, PitchingLine } from '../stats/record';
import { otherSide, type Side, type Situation } from '../vocabulary';
import type { Names } from './names';
import type { WinPoint } from './win-flow';

type Score = Record<Side, number>;

/** "Bottom 4th · 1 out · Runner on 2nd" */
export const situationName = (situation: Situation) =>
  [halfInningName(situation), counted(situation.outs, 'out'), basesName(situation.bases)].join(
    ' · ',
  );

/** "Count 2–1 · Down 1 · 41% to win" */
export function stakesOf({ situation: { balls, strikes, lead }, shown }: TacticCall): string {
  const margin = lead === 0 ? 'Tied' : `${lead > 0 ? 'Up' : 'Down'} ${Math.abs(lead)}`;
  return `Count ${balls}–${strikes} · ${margin} · ${percent(shown.we)} to win`;
}

/** "We lead 3–2", "Tied 2–2", or of a final score "We lose 2–3". */
export function scoreName({ us, them }: Score, isFinal = false): string {
  const [ahead, behind] = isFinal ? ['win', 'lose'] : ['lead', 'trail'];
  const standing = us === them ? 'Tied' : `We ${us > them ? ahead : behind}`;
  return `${standing} ${us}–${them}`;
}

/** "31% to 100%" */
export const swingName = ({ chance, change }: WinPoint) =>
  `${percent(chance - change)} to ${percent(chance)}`;

export const CREDIT_NOTE = 'Points added to the team’s chance of winning';

const FEATS: [string, keyof BattingLine][] = [
  ['HR', 'homeRuns'],
  ['3B', 'triples'],
  ['2B', 'doubles'],
  ['RBI', 'rbi'],
  ['R', 'runs'],
  ['BB', 'walks'],
  ['HBP', 'hitByPitch'],
  ['SAC', 'sacrificeBunts'],
  ['SF', 'sacrificeFlies'],
  ['SB', 'steals'],
  ['CS', 'caughtStealing'],
  ['K', 'strikeouts'],
];

/** "2 for 4, HR, 3 RBI" */
export function battingDay(line: BattingLine): string {
  const feats = FEATS.filter(([, count]) => line[count] > 0).map(([label, count]) =>
    line[count] === 1 ? label : `${line[count]} ${label}`,
  );
  return [`${line.hits} for ${line.atBats}`, ...feats].join(', ');
}

/** "6.1 IP, 5 H, 2 R, 1 ER, 2 BB, 7 K" */
export const pitchingDay = ({ outs, hits, runs, earnedRuns, walks, strikeouts }: PitchingLine) =>
  `${inningsPitched(outs)} IP, ${hits} H, ${runs} R, ${earnedRuns} ER, ${walks} BB, ${strikeouts} K`;

const HOW_IT_ENDED: Partial<Record<Ending['reason'], string>> = {
  walkOff: ' on a walk-off',
  runRule: ' by the run rule',
  timeLimit: ' at the time limit',
  called: ' in a called game',
  reverted: ' in a called game (score reverted)',
};

/** "Hawks beat Millers 3–2 on a walk-off". `innings` is how many were begun. */
export function headlineOf(state: GameState, innings: number, { teams }: Names): string {
  const { ending, score, setup } = state;
  const ahead = ending?.winner ?? (score.us >= score.them ? 'us' : 'them');
  const [first, second] = [teams[ahead], teams[otherSide(ahead)]];
  const runs = `${score[ahead]}–${score[otherSide(ahead)]}`;

  if (!ending) {
    const isLevel = score.us === score.them;
    return isLevel ? `${first} and ${second} are tied ${runs}` : `${first} lead ${second} ${runs}`;
  }
  if (ending.reason === 'forfeit') return `${first} beat ${second} by forfeit`;
  const result = ending.winner ? `${first} beat ${second}` : `${first} and ${second} tied`;
  const length = innings > setup.rules.innings ? ` in ${innings} innings` : '';
  return `${result} ${runs}${HOW_IT_ENDED[ending.reason] ?? ''}${length}`;
}

/** "Final", "Final/15", "Live · Top 4th" */
export function standingOf({ status, situation, setup }: GameState, innings: number): string {
  if (status === 'scheduled') return 'Scheduled';
  if (status === 'final') {
    return innings === setup.rules.innings || innings === 0 ? 'Final' : `Final/${innings}`;
  }
  return `${status === 'live' ? 'Live' : 'Suspended'} · ${halfInningName(situation)}`;
}
