import { ordinal } from '../../baseball/format';
import { scoreName } from '../../baseball/report/words';
import type { EndReason } from '../../baseball/scoring/events';
import { getRevertedScore } from '../../baseball/scoring/replay/revert-score';
import type { GameState } from '../../baseball/scoring/state';

export interface EndingOption {
  reason: EndReason | 'suspend';
  title: string;
  detail: string;
}

const FINAL: EndingOption = {
  reason: 'ended',
  title: 'Final as it stands',
  detail: 'The game is over',
};
const TIE: EndingOption = { reason: 'tie', title: 'Tie', detail: 'The game ends tied' };
const RUN_RULE: EndingOption = {
  reason: 'runRule',
  title: 'Run rule',
  detail: 'The lead ends it early',
};
const UNCONDITIONAL_OPTIONS: EndingOption[] = [
  { reason: 'timeLimit', title: 'Time limit', detail: 'The clock ran out' },
  { reason: 'called', title: 'Called', detail: 'Weather or darkness' },
  { reason: 'forfeit', title: 'Forfeit', detail: 'You choose the winner' },
  { reason: 'suspend', title: 'Suspended', detail: 'Resume later, from this pitch' },
];

const isTied = ({ score }: GameState) => score.us === score.them;

export const getDefaultEnding = (state: GameState) => (isTied(state) ? TIE : FINAL);

/** Null in the first inning, and while the current inning has no runs. */
function getRevertOption(state: GameState): EndingOption | null {
  const score = getRevertedScore(state);
  const completeInnings = state.situation.inning - 1;
  const isUnchanged = score.us === state.score.us && score.them === state.score.them;
  if (completeInnings === 0 || isUnchanged) return null;
  return {
    reason: 'reverted',
    title: 'Called, score reverts',
    detail: `Runs after the ${ordinal(completeInnings)} do not count. ${scoreName(score, true)}`,
  };
}

export function listEndingOptions(state: GameState): EndingOption[] {
  const options = [...(isTied(state) ? [TIE] : [FINAL, RUN_RULE]), ...UNCONDITIONAL_OPTIONS];
  const revertOption = getRevertOption(state);
  return revertOption ? [...options, revertOption] : options;
}
