import { createContext, use } from 'react';
import type { Advice } from '../../baseball/tactics/types';

export interface ShownAdvice extends Advice {
  /** With runners on first and third, the break-even for the steal of second. Otherwise null. */
  trailingBreakEven: Advice['breakEven'];
}

/**
 * The advice changes on every pitch. Only leaf components read it, from this context, so that the
 * buttons and boxes around them do not re-render.
 */
export const AdviceContext = createContext<ShownAdvice | null>(null);

export function useShownAdvice(): ShownAdvice {
  const advice = use(AdviceContext);
  if (!advice) throw new Error('useShownAdvice requires an AdvicePanel ancestor.');
  return advice;
}
