import { useRef } from 'react';
import type { Gesture } from '../../baseball/scoring/gestures';

/**
 * Wraps `saveGesture` to call `onSaved` on success. Calls made while a save is pending are ignored,
 * so that a double tap records one event.
 */
export function useRecordGesture<Input extends Gesture>(
  saveGesture: (gesture: Input) => Promise<{ ok: boolean }>,
  onSaved: () => void,
) {
  const isSaving = useRef(false);

  return async function recordGesture(gesture: Input) {
    if (isSaving.current) return;
    isSaving.current = true;
    const outcome = await saveGesture(gesture);
    isSaving.current = false;
    if (outcome.ok) onSaved();
  };
}
