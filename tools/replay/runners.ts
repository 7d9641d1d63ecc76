import {
  editDraft,
  type DraftAction,
  type PlayDraft,
} from '../../src/baseball/scoring/editor/draft';
import type { Play, RunnerId } from '../../src/baseball/scoring/events';
import { sceneOf } from '../../src/baseball/scoring/log';
import { moveOf, originOf } from '../../src/baseball/scoring/plays/scene';
import { BATTER } from '../../src/baseball/scoring/runners';
import type { Scorer } from './scorer';

/** More than the editor has buttons to press for one play. */
const MOST_ACTIONS = 20;

const everyone = ({ entry }: PlayDraft) => [BATTER, ...entry.runners.map(({ id }) => id).reverse()];

const destinationOf = ({ entry }: PlayDraft, play: Play, runner: RunnerId) =>
  moveOf(play, runner)?.to ?? originOf(sceneOf(entry), runner);

/** The next tap that brings the draft nearer to the play seen. Null once they agree. */
function nextAction(draft: PlayDraft, seen: Play): DraftAction | null {
  const { play } = draft;
  if (play.result !== seen.result) return { type: 'result', result: seen.result };
  for (const runner of everyone(draft)) {
    const [has, wants] = [moveOf(play, runner), moveOf(seen, runner)];
    const to = destinationOf(draft, seen, runner);
    if (to !== null && (to !== destinationOf(draft, play, runner) || (has && !wants))) {
      return { type: 'send', runner, to };
    }
    if (has?.misplay !== wants?.misplay)
      return { type: 'misplay', runner, misplay: wants?.misplay ?? null };
    if (wants && has?.cause !== wants.cause) return { type: 'cause', runner, cause: wants.cause };
  }
  const errors = play.errors ?? 0;
  if (play.errors !== seen.errors)
    return { type: 'errors', errors: errors + Math.sign((seen.errors ?? 0) - errors) };
  const flag = (['runsBeforeOut', 'noPitch'] as const).find((name) => play[name] !== seen[name]);
  return flag ? { type: 'toggle', flag } : null;
}

function editorActions(draft: PlayDraft, seen: Play): DraftAction[] {
  const actions: DraftAction[] = [];
  for (let action = nextAction(draft, seen); action; action = nextAction(draft, seen)) {
    if (actions.push(action) > MOST_ACTIONS) throw new Error('The editor cannot reach this play.');
    draft = editDraft(draft, action);
  }
  return actions;
}

/** Which offer sent everyone to the right place, whatever it said of causes and errors. */
export type Fit = 'default' | 'alternative' | 'none';

/** Turns the play that a pad has just scored into the one seen, by a correction or the editor. */
export function putRunnersRight(scorer: Scorer, seen: Play): Fit {
  const draft = scorer.openEditor();
  if (!nextAction(draft, seen)) return 'default';

  const offers = scorer
    .offered()
    .map(({ gesture }) =>
      gesture.type === 'change' && gesture.event.type === 'play' ? gesture.event : draft.play,
    );
  const index = offers.findIndex((play) => !nextAction({ ...draft, play }, seen));
  scorer.take(
    index < 0
      ? { type: 'edit', actions: editorActions(draft, seen) }
      : { type: 'alternative', index },
  );

  const sendsAllRight = (play: Play) =>
    everyone(draft).every(
      (id) => destinationOf(draft, play, id) === destinationOf(draft, seen, id),
    );
  if (sendsAllRight(draft.play)) return 'default';
  return offers.some(sendsAllRight) ? 'alternative' : 'none';
}
