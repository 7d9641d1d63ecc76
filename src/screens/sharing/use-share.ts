import type { GestureResponderEvent } from 'react-native';
import { useDevice } from '../../device/context';
import type { PrintedFile, TextFile } from '../../device/device';
import { useSettings } from '../../state/settings';
import { anchorOf } from '../../ui/anchor';

/**
 * Opens the system share sheet, and shows a toast on failure. `shareFile` and `sharePdf` anchor the
 * iPad popover at `press`, and resolve to whether they succeeded.
 */
export function useShare() {
  const device = useDevice();
  const { paper } = useSettings();

  const attempt = (sharing: Promise<void>) =>
    sharing.then(
      () => true,
      () => {
        device.toast({ kind: 'error', title: 'Could not share the file. Check the free space.' });
        return false;
      },
    );

  return {
    shareFile: (file: TextFile, press: GestureResponderEvent) =>
      attempt(device.share(file, anchorOf(press))),
    // Returns no promise: on iOS it never settles if the user picks an app and then cancels.
    shareMessage: (message: string) =>
      void device.shareMessage(message).catch(() => {
        device.toast({ kind: 'error', title: 'Could not share the message. Try again.' });
      }),
    sharePdf: (file: Omit<PrintedFile, 'paper'>, press: GestureResponderEvent) =>
      attempt(device.sharePdf({ ...file, paper }, anchorOf(press))),
  };
}
