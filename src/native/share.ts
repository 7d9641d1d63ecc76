import { File, FileMode } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Anchor, FileWriter, PrintedFile, TextFile } from '../device/device';
import { FILE_TYPES } from '../device/file-types';
import { temporaryFile } from './temporary-files';

const PAPER_IN_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** 10 mm. Only iOS reads these: it ignores the `@page` rule that gives Android its margins. */
const MARGINS_IN_POINTS = { top: 28, right: 28, bottom: 28, left: 28 };

/** Android would otherwise print at the system's text size, and overflow the page. */
const UNSCALED_TEXT = 100;

// A shared file stays afterwards: Android closes the sheet before the other app has read it.

export function createFileWriter({ name, type }: Omit<TextFile, 'text'>): FileWriter {
  const file = temporaryFile(name);
  file.create({ overwrite: true });
  return {
    // Not `write` with `append`: on iOS that raises an uncatchable exception when the disk is full.
    async appendBytes(bytes) {
      const handle = file.open(FileMode.Append);
      try {
        await handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    async shareFile(anchor) {
      await shareAsync(file.uri, { ...FILE_TYPES[type], anchor });
      return 'unknown';
    },
  };
}

export async function share(file: TextFile, anchor?: Anchor) {
  const writer = createFileWriter(file);
  // As bytes, so that no conversion to a native string can drop the byte order mark Excel needs.
  await writer.appendBytes(new TextEncoder().encode(file.text));
  await writer.shareFile(anchor);
}

export async function sharePdf({ name, html, paper }: PrintedFile, anchor?: Anchor) {
  const printed = await printToFileAsync({
    html,
    ...PAPER_IN_POINTS[paper],
    margins: MARGINS_IN_POINTS,
    textZoom: UNSCALED_TEXT,
  });
  const file = temporaryFile(name);
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { ...FILE_TYPES.pdf, anchor });
}

/** Without the `anchor` option, React Native centres the iPad popover. */
export async function shareMessage(message: string) {
  await Share.share({ message });
}
