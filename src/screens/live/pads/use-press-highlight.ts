import { useRef, useState } from 'react';

const HIGHLIGHT_TIMEOUT_MS = 250;

/**
 * `isHighlighted` stays true for `HIGHLIGHT_TIMEOUT_MS` after the release, because the finger
 * covers the control during the press.
 */
export function usePressHighlight() {
  const [isHighlighted, setHighlighted] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function startHighlight() {
    clearTimeout(timer.current);
    setHighlighted(true);
  }

  function scheduleHighlightEnd() {
    timer.current = setTimeout(() => setHighlighted(false), HIGHLIGHT_TIMEOUT_MS);
  }

  return { isHighlighted, startHighlight, scheduleHighlightEnd };
}
