import { createContext, use } from 'react';
import type { RunnerId } from '../../baseball/scoring/events';
import type { DroppedThirdCorrection } from '../../baseball/scoring/propose/alternatives';
import type { PlayerId } from '../../baseball/vocabulary';

/** The sheets of the live screen. One is open at a time, as iOS requires. */
export type LiveSheet =
  | { name: 'more' | 'menu' | 'lastPlay' | 'substitution' | 'correction' | 'tiebreak' | 'end' }
  | { name: 'droppedThird'; correction: DroppedThirdCorrection }
  | { name: 'runner'; runner: RunnerId }
  /** Without `placeholder`, lists every unnamed opponent. */
  | { name: 'naming'; placeholder?: PlayerId };

export const OpenSheetContext = createContext<((sheet: LiveSheet) => void) | null>(null);

export function useOpenSheet() {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet needs LiveSheets above it.');
  return openSheet;
}
