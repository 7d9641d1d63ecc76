import { useMemo } from 'react';
import { createCommands } from './commands/create-commands';
import { useScorebook } from './context';

/** Every change that a screen can make. Each resolves to an `Outcome`, and toasts its own failure. */
export function useCommands() {
  const scorebook = useScorebook();
  return useMemo(() => createCommands(scorebook), [scorebook]);
}
