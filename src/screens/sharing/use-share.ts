import type { GestureResponderEvent } from 'react-native';
import { useDevice } from '../../device/context';
import type { PrintedFile, TextFile } from '../../device/device';
import { useSettings } from '../../state/settings';
import { anchorOf } from '../../ui/anchor';

/**
 * Hands a file to the share sheet, which on an iPad points at the control pressed. Each resolves to
 * false, having said so, if the file could not be shared.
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
    sharePdf: (file: Omit<PrintedFile, 'paper'>, press: GestureResponderEvent) =>
      attempt(device.sharePdf({ ...file, paper }, anchorOf(press))),
  };
}
