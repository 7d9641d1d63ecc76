import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Anchor, PrintedFile, TextFile } from '../device/device';
import { FILE_TYPES } from '../device/file-types';
import { temporaryFile } from './temporary-files';

const PAPER_IN_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** 10 mm. Only iOS reads these: it ignores the `@page` rule that gives Android its margins. */
const MARGINS_IN_POINTS = { top: 28, right: 28, bottom: 28, left: 28 };

/** Android would otherwise print at the system's text size, and overflow the page. */
const UNSCALED_TEXT = 100;

// A shared file stays afterwards: Android closes the sheet before the other app has read it.

export async function share({ name, type, text }: TextFile, anchor?: Anchor) {
  const file = temporaryFile(name);
  file.create({ overwrite: true });
  // As bytes, so that no conversion to a native string can drop the byte order mark Excel needs.
  await file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { ...FILE_TYPES[type], anchor });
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
