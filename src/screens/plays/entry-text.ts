import { basesName } from '../../baseball/bases/names';
import { counted } from '../../baseball/format';
import type { AppearanceGroup } from '../../baseball/report/play-by-play';
import { PAD_NAMES } from '../../baseball/scoring/pads';
import type { LogEntry, NameOf } from '../../baseball/scoring/state';

/** "1 out · Runner on 2nd", before `entry`. */
export const formatBaseOutState = ({ before }: LogEntry) =>
  `${counted(before.outs, 'out')} · ${basesName(before.bases)}`;

/** "Ball, Strike, Foul": the pitches before the result. */
export const formatPitchSequence = ({ entries }: AppearanceGroup) =>
  entries.flatMap(({ event }) => (event.type === 'pitch' ? PAD_NAMES[event.call] : [])).join(', ');

/** "#7 Mori at bat, 1–2", for a plate appearance that has pitches and no result. Otherwise null. */
export function describeOpenAppearance({ entries, result }: AppearanceGroup, nameOf: NameOf) {
  const lastPitch = entries.findLast(({ event }) => event.type === 'pitch');
  if (result || !lastPitch) return null;
  if (!lastPitch.applied || !lastPitch.batter) return 'Pitches with no result';
  const { balls, strikes } = lastPitch.after;
  return `${nameOf(lastPitch.batter)} at bat, ${balls}–${strikes}`;
}

/** One line for each run of `entry`: "Run by #7 Mori: RBI, earned, charged to #30 Varga". */
export const describeRuns = ({ moves }: LogEntry, nameOf: NameOf) =>
  moves.flatMap(({ player, run }) => {
    if (!run) return [];
    const rulings = `${run.rbi ? 'RBI' : 'no RBI'}, ${run.earned ? 'earned' : 'unearned'}`;
    return `Run by ${nameOf(player)}: ${rulings}, charged to ${nameOf(run.pitcher)}`;
  });
