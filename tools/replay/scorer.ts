import { editDraft, openDraft, type DraftAction } from '../../src/baseball/scoring/editor/draft';
import { appendEntry, loadGame, type Game } from '../../src/baseball/scoring/game';
import type { FieldGesture, Gesture } from '../../src/baseball/scoring/gestures';
import { newJournal } from '../../src/baseball/scoring/journal';
import { MORE_PADS } from '../../src/baseball/scoring/pads';
import { alternatives } from '../../src/baseball/scoring/propose/alternatives';
import { propose } from '../../src/baseball/scoring/propose/propose';
import type { Setup } from '../../src/baseball/scoring/setup';

/** One thing done on screen. */
export type Step =
  | FieldGesture
  /** A tap on a one-tap correction of the last play, counting from 0. */
  | { type: 'alternative'; index: number }
  /** The editor on the last play: open it, tap each action, and save. */
  | { type: 'edit'; actions: DraftAction[] };

const OPEN_AND_SAVE = 2;
/** A sheet that is reached through the game's menu. */
const MENU_OPEN_AND_SAVE = 3;

/** Every press that the step takes. Substitutions are left out of the count. */
export function tapsOf(step: Step): number {
  switch (step.type) {
    case 'pad':
      return MORE_PADS.includes(step.pad) ? 2 : 1;
    case 'alternative':
      return 1;
    case 'edit':
      // The result is picked from a list, which takes a tap to open.
      return step.actions.reduce(
        (taps, { type }) => taps + (type === 'result' ? 2 : 1),
        OPEN_AND_SAVE,
      );
    case 'correct':
      return MENU_OPEN_AND_SAVE + Object.keys(step.correction).length;
    case 'end':
    case 'playOn':
      return MENU_OPEN_AND_SAVE + 1;
    default:
      return 0;
  }
}

export function perform(game: Game, gesture: Gesture): Game {
  const proposal = propose(game, gesture);
  if (!proposal.ok) throw new Error(`${JSON.stringify(gesture)} was refused: ${proposal.reason}`);
  return appendEntry(game, proposal.entry);
}

/** Someone at the screens: he changes the game only by steps, and keeps the list of them. */
export class Scorer {
  game: Game;
  readonly steps: Step[] = [];

  constructor(setup: Setup) {
    this.game = perform(loadGame(newJournal(setup)), { type: 'start' });
  }

  get state() {
    return this.game.state;
  }

  offered() {
    return alternatives(this.game, (player) => player);
  }

  openEditor() {
    const draft = this.state.lastPlay !== null && openDraft(this.state, this.state.lastPlay);
    if (!draft) throw new Error('There is no play to edit.');
    return draft;
  }

  take(step: Step): void {
    this.game = perform(this.game, this.gestureOf(step));
    this.steps.push(step);
  }

  private gestureOf(step: Step): Gesture {
    if (step.type === 'edit') {
      return { type: 'change', event: step.actions.reduce(editDraft, this.openEditor()).play };
    }
    const gesture = step.type === 'alternative' ? this.offered()[step.index]?.gesture : step;
    if (!gesture) throw new Error('That correction is not on offer.');
    return gesture;
  }
}
