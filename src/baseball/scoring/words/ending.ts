import type { Ending } from '../state';

export const ENDING_NAMES: Record<Ending['reason'], string> = {
  regulation: 'Final',
  walkOff: 'Walk-off',
  ended: 'Game ended',
  runRule: 'Run rule',
  tie: 'Tie',
  timeLimit: 'Time limit',
  called: 'Game called',
  reverted: 'Game called, score reverted',
  forfeit: 'Forfeit',
};
