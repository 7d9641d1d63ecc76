import { TACTIC_NAMES } from '../../tactics/names';
import type { EventOf, GameEvent } from '../events';
import { canUndo, type Game } from '../game';
import { eventsOf, type JournalEntry } from '../journal';
import { playersIn } from '../mentions';
import { PAD_NAMES } from '../pads';
import { placeholderName } from '../placeholders';

const NOUNS = {
  setup: 'setup',
  start: 'start of game',
  emptySlot: 'empty-slot out',
  end: 'end of game',
  suspend: 'suspension',
  resume: 'resumption',
  playOn: 'playing on',
  decisions: 'pitcher decisions',
};

function substitutionNoun({ changes }: EventOf<'substitution'>): string {
  const positions = changes.map(({ position }) => position);
  if (positions.includes('P')) return 'pitching change';
  if (positions.includes('PH')) return 'pinch hitter';
  return positions.includes('PR') ? 'pinch runner' : 'substitution';
}

function noun(event: GameEvent): string {
  switch (event.type) {
    case 'pitch':
      return PAD_NAMES[event.call].toLowerCase();
    case 'play':
      return PAD_NAMES[event.result].toLowerCase();
    case 'call':
      return `${TACTIC_NAMES[event.tactic].toLowerCase()} call`;
    case 'substitution':
      return substitutionNoun(event);
    case 'standIn':
      return `${event.role} runner`;
    case 'correction':
      return event.endHalf ? 'end of half' : 'correction';
    default:
      return NOUNS[event.type];
  }
}

function editNoun({ journal }: Game, { replace = [], remove = [] }: JournalEntry): string {
  const [event] = replace;
  const id = event?.id ?? remove.at(-1);
  const old = eventsOf(journal.slice(0, -1)).findLast((candidate) => candidate.id === id);
  if (!old) return 'edit';
  if (!event) return `removal of ${noun(old)}`;
  if (old.type === 'call' && event.type === 'call' && old.outcome !== event.outcome)
    return 'answer';
  const staying = playersIn([event]);
  const [gone, alsoGone] = playersIn([old]).filter((player) => !staying.includes(player));
  const named = gone && !alsoGone && placeholderName(gone);
  return named ? `naming ${named}` : `change to ${noun(event)}`;
}

/** "Undo ball", "Undo change to single". Null when there is nothing to undo. */
export function undoLabel(game: Game): string | null {
  const entry = game.journal.at(-1);
  if (!entry || !canUndo(game)) return null;
  const added = entry.add?.at(-1);
  if (!added || entry.replace) return `Undo ${editNoun(game, entry)}`;
  return `Undo ${entry.before === undefined ? '' : 'inserted '}${noun(added)}`;
}
