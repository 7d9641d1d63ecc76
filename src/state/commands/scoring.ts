import { getUnixTime } from 'date-fns/getUnixTime';
import { appendEntry, canUndo, undoLast, type Game } from '../../baseball/scoring/game';
import type { Gesture } from '../../baseball/scoring/gestures';
import {
  journalEntrySchema,
  playersInJournal,
  type JournalEntry,
} from '../../baseball/scoring/journal';
import { propose } from '../../baseball/scoring/propose/propose';
import type { GameState } from '../../baseball/scoring/state';
import type { GameId } from '../../baseball/vocabulary';
import { lastPageChange } from '../../storage/log';
import { Refusal } from '../../storage/refusal';
import type { OpenGame } from '../open-games';
import type { Scorebook } from '../scorebook';
import { checkReferences, commitGames } from './commit-games';
import { valid } from './outcome';

/** As a function, it is given the game as it stands after every earlier tap. */
export type GestureInput = Gesture | ((state: GameState) => Gesture);

export const stamped = (entry: JournalEntry, now: Date) =>
  valid(journalEntrySchema, { ...entry, createdAt: getUnixTime(now) });

export function entryFor(game: Game, gesture: Gesture, now: Date): JournalEntry {
  const proposal = propose(game, gesture);
  if (!proposal.ok) throw new Refusal(proposal.reason);
  return stamped(proposal.entry, now);
}

export async function readyGame({ games }: Scorebook, id: GameId): Promise<OpenGame> {
  const slot = await games.read(id);
  if (slot.status === 'ready') return slot.game;
  throw new Refusal(`This game ${slot.status === 'missing' ? 'has been deleted' : 'is damaged'}.`);
}

const namesNobody = (entry: JournalEntry) =>
  !entry.replace && playersInJournal([entry]).length === 0;

export async function applyGesture(
  scorebook: Scorebook,
  id: GameId,
  input: GestureInput,
): Promise<OpenGame> {
  const before = await readyGame(scorebook, id);
  const gesture = typeof input === 'function' ? input(before.state) : input;
  const entry = entryFor(before, gesture, scorebook.device.now());
  const game = { ...appendEntry(before, entry), id };
  if (!namesNobody(entry)) {
    const { teams, players } = scorebook.storage.catalog;
    checkReferences(game.journal, { teams: teams.get(), players: players.get() });
  }

  const page = lastPageChange(id, game.journal, before.journal.length);
  await commitGames(scorebook, [{ id, game }], [page]);
  return game;
}

export async function undo(scorebook: Scorebook, id: GameId) {
  const before = await readyGame(scorebook, id);
  if (!canUndo(before)) throw new Refusal('There is nothing to undo.');
  const after: OpenGame = { ...undoLast(before), id };
  const page = lastPageChange(id, after.journal, after.journal.length);
  await commitGames(scorebook, [{ id, game: after }], [page]);
  return { before, after };
}
