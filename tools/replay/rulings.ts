import { PLATE } from '../../src/baseball/bases/bases';
import { editDraft, openDraft, type DraftAction } from '../../src/baseball/scoring/editor/draft';
import type { EventId } from '../../src/baseball/scoring/events';
import type { Game } from '../../src/baseball/scoring/game';
import { entryOf } from '../../src/baseball/scoring/log';
import { BATTER } from '../../src/baseball/scoring/runners';
import type { LogEntry, Runner } from '../../src/baseball/scoring/state';
import type { RulingRow } from '../mlb/season';
import type { ScoredGame } from './score-game';
import { perform, Scorer } from './scorer';

/** Returns the editor actions that change the automatic rulings of `entry` to `ruling`. */
function getOverrideActions(
  entry: LogEntry,
  initialRunners: readonly Runner[],
  ruling: RulingRow,
): DraftAction[] {
  const actions: DraftAction[] = [];
  let missingRbiCount = Number(ruling.RBI_CT) - (entry.appearance?.rbi ?? 0);
  for (const { runner: id, from, run } of entry.moves) {
    if (!run) continue;
    const runner = from === PLATE ? BATTER : id;
    const originCode = initialRunners.find((other) => other.id === id)?.base ?? 'B';
    const earned = !ruling.UNEARNED_TX.includes(`${originCode}`);
    if (earned !== run.earned) actions.push({ type: 'earned', runner, earned });
    if (run.rbi ? missingRbiCount < 0 : missingRbiCount > 0) {
      actions.push({ type: 'rbi', runner, rbi: !run.rbi });
      missingRbiCount -= Math.sign(missingRbiCount);
    }
  }
  return actions;
}

function getOverridesByPlay({ game, events }: ScoredGame, rulings: readonly RulingRow[]) {
  const overrides = new Map<EventId, DraftAction[]>();
  for (const ruling of rulings) {
    const playIds = events.get(ruling.EVENT_ID) ?? [];
    const entries = playIds.flatMap((id) => entryOf(game.state, id) ?? []);
    for (const entry of entries) {
      const actions = getOverrideActions(entry, entries[0]?.runners ?? [], ruling);
      if (actions.length > 0) overrides.set(entry.event.id, actions);
    }
  }
  return overrides;
}

/** Enters `rulings` as overrides, after the game, wherever the automatic rulings differ. */
export function applyRulings(scored: ScoredGame, rulings: readonly RulingRow[] = []): Game {
  let { game } = scored;
  for (const [playId, actions] of getOverridesByPlay(scored, rulings)) {
    const draft = openDraft(game.state, playId);
    if (!draft) throw new Error(`Event ${playId} is not a play.`);
    game = perform(game, { type: 'change', event: actions.reduce(editDraft, draft).play });
  }
  return game;
}

/** Scores the game again, with an `edit` step after each play that needs an override. */
export function insertRulingSteps(scored: ScoredGame, rulings: readonly RulingRow[] = []) {
  const pendingOverrides = getOverridesByPlay(scored, rulings);
  const scorer = new Scorer(scored.game.state.setup);
  scored.steps.forEach((step, index) => {
    scorer.take(step);
    const { lastPlay } = scorer.state;
    const nextType = scored.steps[index + 1]?.type;
    if (lastPlay === null || nextType === 'alternative' || nextType === 'edit') return;
    const actions = pendingOverrides.get(lastPlay);
    if (actions) scorer.take({ type: 'edit', actions });
    pendingOverrides.delete(lastPlay);
  });
  return { game: scorer.game, steps: scorer.steps };
}
