import type { PrintedFile } from '../src/device/device';

const FRAME_ID = 'printed-page';

export function removePrintedPage(): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  return Promise.resolve();
}

/**
 * Opens the browser's print dialog, which can save a PDF. Some browsers return from `print` while
 * the dialog still reads the frame, so the frame stays until the next one replaces it.
 */
export async function printPage({ name, html, paper }: PrintedFile): Promise<void> {
  await removePrintedPage();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = name;
  frame.srcdoc = `${html}<style>@page { size: ${paper} }</style>`;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
