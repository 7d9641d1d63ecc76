import { basesName } from '../../baseball/bases/names';
import type { BaseOutCount, Steal } from '../../baseball/expectancy/types';
import { counted } from '../../baseball/format';

/** "2–1" */
export const countName = ({ balls, strikes }: Pick<BaseOutCount, 'balls' | 'strikes'>) =>
  `${balls}–${strikes}`;

/** "Runner on 1st, 0 outs" */
export const baseOutName = ({ bases, outs }: Pick<BaseOutCount, 'bases' | 'outs'>) =>
  `${basesName(bases)}, ${counted(outs, 'out')}`;

/** "Runner on 1st, 0 outs, 2–1" */
export const baseOutCountName = (state: BaseOutCount) =>
  `${baseOutName(state)}, ${countName(state)}`;

/** "Up 2", "Tied", "Down 1" */
export function leadName(lead: number): string {
  if (lead === 0) return 'Tied';
  return `${lead > 0 ? 'Up' : 'Down'} ${Math.abs(lead)}`;
}

export const STEAL_TARGETS: Record<Steal, string> = {
  second: '2nd',
  third: '3rd',
  home: 'home',
  double: 'two bases',
};
