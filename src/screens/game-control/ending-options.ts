import type { EndReason } from '../../baseball/scoring/events';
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
const TIE: EndingOption = { reason: 'tie', title: 'Tie', detail: 'The game is over, and level' };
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

export const listEndingOptions = (state: GameState): EndingOption[] =>
  isTied(state) ? [TIE, ...UNCONDITIONAL_OPTIONS] : [FINAL, RUN_RULE, ...UNCONDITIONAL_OPTIONS];
