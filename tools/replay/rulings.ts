import { PLATE } from '../../src/baseball/bases/bases';
import { editDraft, openDraft, type DraftAction } from '../../src/baseball/scoring/editor/draft';
import type { Game } from '../../src/baseball/scoring/game';
import { entryOf } from '../../src/baseball/scoring/log';
import { BATTER } from '../../src/baseball/scoring/runners';
import type { LogEntry, Runner } from '../../src/baseball/scoring/state';
import type { RulingRow } from '../mlb/season';
import type { ScoredGame } from './score-game';
import { perform } from './scorer';

/** The editor's taps that turn the automatic rulings on a play into the recorded ones. */
function overrides(
  { moves, appearance }: LogEntry,
  atStart: readonly Runner[],
  ruling: RulingRow,
): DraftAction[] {
  const actions: DraftAction[] = [];
  let rbiMissing = Number(ruling.RBI_CT) - (appearance?.rbi ?? 0);
  for (const { runner: id, from, run } of moves) {
    if (!run) continue;
    const runner = from === PLATE ? BATTER : id;
    const earned = !ruling.UNEARNED_TX.includes(
      `${atStart.find((other) => other.id === id)?.base ?? 'B'}`,
    );
    if (earned !== run.earned) actions.push({ type: 'earned', runner, earned });
    if (run.rbi ? rbiMissing < 0 : rbiMissing > 0) {
      actions.push({ type: 'rbi', runner, rbi: !run.rbi });
      rbiMissing -= Math.sign(rbiMissing);
    }
  }
  return actions;
}

/** The scored game with the official scorer's rulings entered wherever they differ. */
export function withRulings(
  { game, events }: ScoredGame,
  rulings: readonly RulingRow[] = [],
): Game {
  let ruled = game;
  for (const ruling of rulings) {
    const entries = (events.get(ruling.EVENT_ID) ?? []).flatMap(
      (id) => entryOf(game.state, id) ?? [],
    );
    for (const entry of entries) {
      const actions = overrides(entry, entries[0]?.runners ?? [], ruling);
      const draft = actions.length > 0 && openDraft(ruled.state, entry.event.id);
      if (draft)
        ruled = perform(ruled, { type: 'change', event: actions.reduce(editDraft, draft).play });
    }
  }
  return ruled;
}
