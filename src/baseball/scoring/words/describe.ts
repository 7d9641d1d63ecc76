import { baseName } from '../../bases/names';
import { shortDay } from '../../day';
import { counted, ordinal } from '../../format';
import { TACTIC_NAMES } from '../../tactics/names';
import type { Correction, LineupChange } from '../events';
import { PAD_NAMES } from '../pads';
import type { LogEntry, NameOf } from '../state';
import { describePlay } from './describe-play';
import { ENDING_NAMES } from './ending';

const ANSWERS = { pending: '', success: ': succeeded', fail: ': failed' };

function describeChange(
  { slot, player, position }: LineupChange,
  old: string | null,
  nameOf: NameOf,
) {
  const place = slot === null ? '' : ordinal(slot + 1);
  if (!player) return `${old ? nameOf(old) : 'A batter'} leaves, and the ${place} slot is empty`;
  const name = nameOf(player);
  const forOld = old && old !== player ? ` for ${nameOf(old)}` : '';
  if (position === 'P') return `${name} pitches${forOld}`;
  if (position === 'PH') return `${name} pinch-hits${forOld}`;
  if (position === 'PR') return `${name} pinch-runs${forOld}`;
  if (old === player || (slot === null && !old))
    return position ? `${name} moves to ${position}` : `${name} stays in the game`;
  const at = position ? ` at ${position}` : '';
  return old ? `${name} comes in${at}${forOld}` : `${name} comes in${at}, batting ${place}`;
}

function describeCorrection(correction: Correction, nameOf: NameOf): string {
  const { balls, strikes, outs, runners, score, slot, pitches, endHalf, runLimit } = correction;
  const onBase = runners?.map(({ player, base }) => `${nameOf(player)} on ${baseName(base)}`);
  const parts = [
    balls !== undefined && counted(balls, 'ball'),
    strikes !== undefined && counted(strikes, 'strike'),
    outs !== undefined && counted(outs, 'out'),
    onBase && (onBase.join(', ') || 'bases empty'),
    score?.us !== undefined && `our score ${score.us}`,
    score?.them !== undefined && `their score ${score.them}`,
    slot !== undefined && `${ordinal(slot + 1)} batter up`,
    pitches !== undefined && `pitch count ${pitches}`,
    endHalf && (runLimit ? 'half-inning over at the run limit' : 'half-inning over'),
  ];
  return `Corrected: ${parts.filter(Boolean).join(', ')}`;
}

/** Any event in plain words, with no closing full stop. */
export function describeEntry(entry: LogEntry, nameOf: NameOf): string {
  const { event, replaced } = entry;
  switch (event.type) {
    case 'pitch':
      return PAD_NAMES[event.call];
    case 'play':
      return describePlay(entry, event, nameOf);
    case 'substitution':
      return event.changes
        .map((change, index) => describeChange(change, replaced[index] ?? null, nameOf))
        .join('. ');
    case 'standIn': {
      const forOld = replaced[0] ? ` for ${nameOf(replaced[0])}` : '';
      return `${nameOf(event.player)} is the ${event.role} runner${forOld}`;
    }
    case 'emptySlot':
      return `The empty ${ordinal(entry.slot + 1)} slot is an out`;
    case 'correction':
      return describeCorrection(event, nameOf);
    case 'call': {
      // A pinch-hitter call stores the advisor's suggestion, who may not be the one sent in.
      const forPlayer = event.tactic === 'pinchHitter' ? '' : ` for ${nameOf(event.player)}`;
      return `${TACTIC_NAMES[event.tactic]} called${forPlayer}${ANSWERS[event.outcome]}`;
    }
    case 'end':
      if (event.reason !== 'forfeit') return ENDING_NAMES[event.reason];
      return `${event.winner === 'us' ? 'We' : 'They'} win by forfeit`;
    case 'suspend':
      return 'Game suspended';
    case 'resume':
      return `Game resumed${event.date ? ` on ${shortDay(event.date)}` : ''}`;
    case 'playOn':
      return 'Play goes on';
    case 'decisions':
      return 'Win, loss and save set by the scorer';
    case 'start':
      return 'Play ball';
    case 'setup':
      return 'Game set up';
  }
}
