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

const OPEN_AND_SAVE_TAPS = 2;
/** A sheet that opens from the game menu. */
const MENU_OPEN_AND_SAVE_TAPS = 3;
/** A value that is selected from a list: one press opens the list. */
const LIST_SELECTION_TAPS = 2;

/** Returns the number of presses that `step` takes on screen. Substitutions count as zero. */
export function tapsOf(step: Step): number {
  switch (step.type) {
    case 'pad':
      return MORE_PADS.includes(step.pad) ? LIST_SELECTION_TAPS : 1;
    case 'alternative':
    case 'playOn':
      return 1;
    case 'edit':
      return step.actions.reduce(
        (tapCount, { type }) => tapCount + (type === 'result' ? LIST_SELECTION_TAPS : 1),
        OPEN_AND_SAVE_TAPS,
      );
    case 'chooseTiebreakRunners':
      return OPEN_AND_SAVE_TAPS + LIST_SELECTION_TAPS * step.runners.length;
    case 'correct':
      return Object.keys(step.correction).reduce(
        (tapCount, field) => tapCount + (field === 'slot' ? LIST_SELECTION_TAPS : 1),
        MENU_OPEN_AND_SAVE_TAPS,
      );
    case 'end':
      return OPEN_AND_SAVE_TAPS + 1;
    default:
      return 0;
  }
}

export function perform(game: Game, gesture: Gesture, append = appendEntry): Game {
  const proposal = propose(game, gesture);
  if (!proposal.ok) throw new Error(`${JSON.stringify(gesture)} was refused: ${proposal.reason}`);
  return append(game, proposal.entry);
}

/** Someone at the screens: he changes the game only by steps, and keeps the list of them. */
export class Scorer {
  game: Game;
  readonly steps: Step[] = [];

  constructor(
    setup: Setup,
    private readonly append = appendEntry,
  ) {
    this.game = perform(loadGame(newJournal(setup)), { type: 'start' }, append);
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
    this.game = perform(this.game, this.gestureOf(step), this.append);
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
