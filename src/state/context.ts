import { createContext, use } from 'react';
import type { Scorebook } from './scorebook';

export const ScorebookContext = createContext<Scorebook | null>(null);

/** For the hooks of this folder. Screens use those. */
export function useScorebook(): Scorebook {
  const scorebook = use(ScorebookContext);
  if (!scorebook) throw new Error('This hook needs a ScorebookContext above it.');
  return scorebook;
}

export const useCatalog = () => useScorebook().storage.catalog;
