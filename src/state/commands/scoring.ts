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
import type { GestureResult, Scorebook } from '../scorebook';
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

function computeGesture({ device }: Scorebook, before: OpenGame, gesture: Gesture): GestureResult {
  const entry = entryFor(before, gesture, device.now());
  const game = { ...appendEntry(before, entry), id: before.id };
  return {
    gesture,
    entry,
    game,
    change: lastPageChange(game.id, game.journal, before.journal.length),
  };
}

/**
 * Computes `gesture` while its control is held down, so that an `applyGesture` with the same object
 * has only the commit left to do. It saves and shows nothing, and leaves a refusal to `applyGesture`.
 */
export async function prepareGesture(scorebook: Scorebook, id: GameId, gesture: Gesture) {
  const before = await readyGame(scorebook, id);
  scorebook.preparedGestures.set(before, computeGesture(scorebook, before, gesture));
}

export async function applyGesture(
  scorebook: Scorebook,
  id: GameId,
  input: GestureInput,
): Promise<OpenGame> {
  const before = await readyGame(scorebook, id);
  const gesture = typeof input === 'function' ? input(before.state) : input;
  const prepared = scorebook.preparedGestures.get(before);
  const { entry, game, change } =
    prepared?.gesture === gesture ? prepared : computeGesture(scorebook, before, gesture);
  if (!namesNobody(entry)) {
    const { teams, players } = scorebook.storage.catalog;
    checkReferences(game.journal, { teams: teams.get(), players: players.get() });
  }

  await commitGames(scorebook, [{ id, game }], [change]);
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
