import type { Device } from '../src/device/device';
import { randomId } from '../src/device/random-id';
import { DayPicker } from './DayPicker';
import { createFileWriter, download, pickFile } from './files';
import { keepAwake } from './keep-awake';
import { printPage, removePrintedPage } from './print';
import { createDatabase } from './sqlite/database';
import { createToaster } from './toast';

export function createBrowserDevice(): Device {
  const toast = createToaster();
  return {
    database: createDatabase(),
    share: download,
    async shareMessage(message) {
      await navigator.clipboard.writeText(message);
      toast({ kind: 'done', title: 'Copied to the clipboard' });
    },
    createFileWriter,
    sharePdf: printPage,
    eraseTemporaryFiles: removePrintedPage,
    pickFile,
    toast,
    keepAwake,
    now: () => new Date(),
    newId: () => randomId((count) => crypto.getRandomValues(new Uint8Array(count))),
    DayPicker,
  };
}
