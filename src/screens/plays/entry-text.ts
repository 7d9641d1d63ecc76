import { basesName } from '../../baseball/bases/names';
import { counted } from '../../baseball/format';
import type { AppearanceGroup } from '../../baseball/report/play-by-play';
import type { GameEvent } from '../../baseball/scoring/events';
import { PAD_NAMES } from '../../baseball/scoring/pads';
import { pitchOf } from '../../baseball/scoring/plays/pitch';
import type { Result } from '../../baseball/scoring/results';
import type { LogEntry, NameOf } from '../../baseball/scoring/state';

const RESULT_PITCH_NAMES: Partial<Record<Result, string>> = {
  walk: PAD_NAMES.ball,
  intentionalWalk: PAD_NAMES.ball,
  hitByPitch: PAD_NAMES.hitByPitch,
  strikeout: PAD_NAMES.strike,
  droppedFoul: PAD_NAMES.foul,
};

/** "1 out · Runner on 2nd", before `entry`. */
export const formatBaseOutState = ({ before }: LogEntry) =>
  `${counted(before.outs, 'out')} · ${basesName(before.bases)}`;

/** The name of the pitch that `event` records, or null if it has none. */
function getPitchName(event: GameEvent): string | null {
  if (event.type === 'pitch') return PAD_NAMES[event.call];
  if (event.type !== 'play' || !pitchOf(event)) return null;
  return RESULT_PITCH_NAMES[event.result] ?? 'In play';
}

/** "Ball, Strike, Foul, In play" */
export const formatPitchSequence = ({ entries }: AppearanceGroup) =>
  entries.flatMap(({ event }) => getPitchName(event) ?? []).join(', ');

/** Joins a jersey number to its name with a no-break space, unless the name may need a whole line. */
export const joinJerseyNumbers = (text: string) =>
  text.replace(/(#\d+) (?!\p{L}{13})/gu, '$1\u00a0');

export const formatConflictCount = (count: number) =>
  `${counted(count, 'play no longer fits', 'plays no longer fit')}.`;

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
