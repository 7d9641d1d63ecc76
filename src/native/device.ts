import { getRandomValues } from 'expo-crypto';
import type { Device } from '../device/device';
import { randomId } from '../device/random-id';
import { createDatabase } from './database';
import { DayPicker } from './DayPicker';
import { keepAwake } from './keep-awake';
import { pickFile } from './pick-file';
import { createFileWriter, share, shareMessage, sharePdf } from './share';
import { eraseTemporaryFiles } from './temporary-files';
import { toast } from './toast';

export function createNativeDevice(): Device {
  return {
    database: createDatabase(),
    share,
    shareMessage,
    createFileWriter,
    sharePdf,
    eraseTemporaryFiles,
    pickFile,
    toast,
    keepAwake,
    now: () => new Date(),
    newId: () => randomId((count) => getRandomValues(new Uint8Array(count))),
    DayPicker,
  };
}
