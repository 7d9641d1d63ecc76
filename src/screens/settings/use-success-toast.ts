import { useDevice } from '../../device/context';
import type { Outcome } from '../../state/commands/outcome';

/** Waits for a command, and says so if it worked. It has toasted any failure itself. */
export function useSuccessToast() {
  const device = useDevice();
  return async (command: Promise<Outcome>, title: string) => {
    if ((await command).ok) device.toast({ kind: 'done', title });
  };
}
