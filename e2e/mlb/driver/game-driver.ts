import { fullName, shortName } from '../../../src/baseball/player-names';
import { entryOf } from '../../../src/baseball/scoring/log';
import { PAD_NAMES } from '../../../src/baseball/scoring/pads';
import { describeEntry } from '../../../src/baseball/scoring/words/describe';
import { otherSide } from '../../../src/baseball/vocabulary';
import { Scorer, tapsOf } from '../../../tools/replay/scorer';
import { button } from '../../support/controls';
import {
  chooseTiebreakRunners,
  correctState,
  endGame,
  performSubstitution,
} from '../../support/lineup';
import {
  corrections,
  expectBoard,
  expectPitchCount,
  lastPlay,
  tap,
  waitForDeferredRender,
} from '../../support/live';
import { expect } from '../../support/test';
import { editLastPlay } from './editor-actions';
import { startRecordedGame } from './game-setup';
import { installPressCounter, readPressCount } from './press-counter';

const SUBSTITUTION_TYPES = ['pinchHit', 'pinchRun', 'courtesyRun', 'changePitcher', 'substitute'];
const RULING_TYPES = ['rbi', 'earned'];

/** The replay's tap count excludes substitutions and overrides of the automatic rulings. */
function isCountedStep({ type, actions }) {
  if (type === 'edit') return !actions.every((action) => RULING_TYPES.includes(action.type));
  return !SUBSTITUTION_TYPES.includes(type);
}

export const getExpectedPressCount = ({ steps }) =>
  steps.filter(isCountedStep).reduce((sum, step) => sum + tapsOf(step), 0);

/**
 * Performs the steps of a `gameScript` on the screens. A `Scorer` takes the same steps in memory,
 * and supplies the labels to press and the state to wait for.
 */
export class GameDriver {
  /** The presses that the page has received during counted steps. */
  pressCount = 0;

  constructor(page, script) {
    this.page = page;
    this.script = script;
    this.scorer = new Scorer(script.setup);
  }

  getPlayer = (playerId) => this.script.players.find(({ id }) => id === playerId);
  getFullName = (playerId) => fullName(this.getPlayer(playerId));
  getShortName = (playerId) => shortName(this.getPlayer(playerId));

  async startGame() {
    await installPressCounter(this.page);
    await startRecordedGame(this.page, this.script);
  }

  /** Waits until the screen shows the last play, count and pitch count of `scorer`. */
  async waitUntilRendered() {
    const { state } = this.scorer;
    const { balls, strikes } = state.situation;
    const entry = entryOf(state, state.lastPlay);
    if (entry) {
      await expect(lastPlay(this.page)).toHaveText(describeEntry(entry, this.getShortName));
    }
    await expectBoard(this.page, { balls, strikes });
    const { outings } = state.teams[otherSide(state.battingSide)];
    const outing = outings.find(({ pitcher }) => pitcher === state.pitcher);
    await expectPitchCount(this.page, outing?.line.pitches ?? 0);
    await waitForDeferredRender(this.page);
  }

  async performStep(step) {
    // Pad taps queue in order. Every other control depends on the rendered state.
    if (step.type !== 'pad') await this.waitUntilRendered();
    const initialCount = await readPressCount(this.page);
    await this.pressControls(step);
    if (isCountedStep(step)) this.pressCount += (await readPressCount(this.page)) - initialCount;
    this.scorer.take(step);
  }

  pressControls(step) {
    const { page, scorer, getFullName, getShortName } = this;
    if (SUBSTITUTION_TYPES.includes(step.type)) return performSubstitution(page, step, getFullName);
    switch (step.type) {
      case 'pad':
        return tap(page, PAD_NAMES[step.pad]);
      case 'alternative':
        return corrections(page).nth(step.index).click();
      case 'edit':
        return editLastPlay(page, scorer.openEditor(), step.actions, getShortName);
      case 'chooseTiebreakRunners':
        return chooseTiebreakRunners(page, step.runners, getFullName);
      case 'correct':
        return correctState(page, step.correction, getFullName);
      case 'end':
        return endGame(page, step);
      default:
        throw new Error(`Unsupported step type "${step.type}".`);
    }
  }

  /** An `end` step navigates to the report. After an automatic ending, a button does. */
  async openReport() {
    if (this.script.steps.at(-1).type !== 'end') await button(this.page, 'View report').click();
  }
}
