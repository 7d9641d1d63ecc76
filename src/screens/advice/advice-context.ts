import { createContext, use } from 'react';
import type { Advice } from '../../baseball/tactics/types';

/**
 * The advice changes with every pitch. Only the figures read it, from here, so that the buttons
 * and boxes around them are not rendered again.
 */
export const AdviceContext = createContext<Advice | null>(null);

export function useShownAdvice(): Advice {
  const advice = use(AdviceContext);
  if (!advice) throw new Error('This belongs inside an AdvicePanel.');
  return advice;
}
