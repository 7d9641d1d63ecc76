import { useRef, useState } from 'react';

/** A task that finishes sooner shows no spinner, which would only flicker. */
const SLOW_TASK_MS = 300;

/** `runTask` ignores a task while another is pending. `isSlow` is true once one has run for long. */
export function useExclusiveTask() {
  const isPending = useRef(false);
  const [isSlow, setSlow] = useState(false);

  async function runTask(task: () => unknown) {
    if (isPending.current) return;
    isPending.current = true;
    const timer = setTimeout(() => setSlow(true), SLOW_TASK_MS);
    try {
      await task();
    } finally {
      clearTimeout(timer);
      isPending.current = false;
      setSlow(false);
    }
  }

  return { isSlow, runTask };
}
