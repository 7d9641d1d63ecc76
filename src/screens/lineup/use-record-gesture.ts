import { useRef } from 'react';
import type { Gesture } from '../../baseball/scoring/gestures';
import { useGameCommands } from '../../state/game';

/**
 * Returns a function that saves a gesture and calls `onSaved` on success. Calls made while a save
 * is pending are ignored, so that a double tap records one event.
 */
export function useRecordGesture(onSaved: () => void) {
  const { apply } = useGameCommands();
  const isSaving = useRef(false);

  return async function recordGesture(gesture: Gesture) {
    if (isSaving.current) return;
    isSaving.current = true;
    const outcome = await apply(gesture);
    isSaving.current = false;
    if (outcome.ok) onSaved();
  };
}
