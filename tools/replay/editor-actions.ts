import {
  editDraft,
  type DraftAction,
  type PlayDraft,
} from '../../src/baseball/scoring/editor/draft';
import { viewDraft } from '../../src/baseball/scoring/editor/view';
import type { Play, RunnerId } from '../../src/baseball/scoring/events';
import { sceneOf } from '../../src/baseball/scoring/log';
import { moveOf, originOf } from '../../src/baseball/scoring/plays/scene';
import { BATTER } from '../../src/baseball/scoring/runners';

/** Bounds the search if the actions do not converge on the target play. */
const MAX_ACTION_COUNT = 20;

/** Batter first, because moving a runner can advance those ahead of him. */
const getRunnerIds = ({ entry }: PlayDraft) => [
  BATTER,
  ...entry.runners.map(({ id }) => id).reverse(),
];

const getDestination = ({ entry }: PlayDraft, play: Play, runner: RunnerId) =>
  moveOf(play, runner)?.to ?? originOf(sceneOf(entry), runner);

export const hasSameDestinations = (draft: PlayDraft, target: Play) =>
  getRunnerIds(draft).every(
    (runner) => getDestination(draft, draft.play, runner) === getDestination(draft, target, runner),
  );

function getNextRunnerAction(draft: PlayDraft, target: Play, runner: RunnerId): DraftAction | null {
  const currentMove = moveOf(draft.play, runner);
  const targetMove = moveOf(target, runner);
  const to = getDestination(draft, target, runner);
  const isMisplaced = to !== getDestination(draft, draft.play, runner);
  if (to !== null && (isMisplaced || (currentMove && !targetMove)))
    return { type: 'send', runner, to };
  if (!targetMove) return null;
  const { cause, misplay } = targetMove;
  if (currentMove?.misplay !== misplay)
    return { type: 'misplay', runner, misplay: misplay ?? null };
  return currentMove?.cause === cause ? null : { type: 'cause', runner, cause };
}

/** Returns the action for the first difference between the draft and `target`, or null. */
function getNextAction(draft: PlayDraft, target: Play): DraftAction | null {
  for (const runner of getRunnerIds(draft)) {
    const action = getNextRunnerAction(draft, target, runner);
    if (action) return action;
  }
  const { play } = draft;
  if (play.errors !== target.errors) return { type: 'errors', errors: target.errors ?? 0 };
  const flag = (['runsBeforeOut', 'noPitch'] as const).find((name) => play[name] !== target[name]);
  return flag ? { type: 'toggle', flag } : null;
}

/** Ignores `result`, which the pad set and which the editor renames to match the causes. */
export const matchesPlay = (draft: PlayDraft, target: Play) => !getNextAction(draft, target);

/** Whether the editor displays a control for `action`. */
function isActionAvailable(draft: PlayDraft, action: DraftAction): boolean {
  const view = viewDraft(draft, (player) => player);
  if (action.type === 'toggle') {
    return (action.flag === 'noPitch' ? view.pitch : view.runsBeforeOut) !== null;
  }
  if (!('runner' in action)) return true;
  const row = view.rows.find(({ runner }) => runner === action.runner);
  if (!row) return false;
  if (action.type === 'send') return row.destinations.includes(action.to);
  return action.type !== 'cause' || row.causes.includes(action.cause);
}

/** Returns the editor actions that change the draft to `target`, one for each press. */
export function getEditorActions(initialDraft: PlayDraft, target: Play): DraftAction[] {
  const actions: DraftAction[] = [];
  let draft = initialDraft;
  while (actions.length < MAX_ACTION_COUNT) {
    const action = getNextAction(draft, target);
    if (!action) return actions;
    if (!isActionAvailable(draft, action)) {
      throw new Error(`The editor has no control for ${JSON.stringify(action)}.`);
    }
    actions.push(action);
    draft = editDraft(draft, action);
  }
  throw new Error(`The editor did not reach the play in ${MAX_ACTION_COUNT} actions.`);
}
