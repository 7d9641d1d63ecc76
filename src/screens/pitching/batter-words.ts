import { logOf } from '../../baseball/scoring/log';
import { PAD_NAMES } from '../../baseball/scoring/pads';
import type { GameState } from '../../baseball/scoring/state';
import type { BattingLine } from '../../baseball/stats/record';
import type { PlayerId } from '../../baseball/vocabulary';

const NOTABLE = [
  ['doubles', '2B'],
  ['triples', '3B'],
  ['homeRuns', 'HR'],
  ['walks', 'BB'],
  ['hitByPitch', 'HBP'],
  ['strikeouts', 'K'],
  ['steals', 'SB'],
] as const;

/** "3 for 8, HR, 2 K" */
export function battingNote(line: BattingLine): string {
  const notable = NOTABLE.filter(([count]) => line[count] > 0).map(([count, mark]) =>
    line[count] === 1 ? mark : `${line[count]} ${mark}`,
  );
  return [`${line.hits} for ${line.atBats}`, ...notable].join(', ');
}

/** "single, ground out". Empty before his first appearance. */
export const resultsInGame = (state: GameState, batter: PlayerId | null) =>
  logOf(state)
    .flatMap(({ appearance }) =>
      appearance?.batter === batter ? PAD_NAMES[appearance.result] : [],
    )
    .join(', ')
    .toLowerCase();
