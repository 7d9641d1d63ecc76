export interface Progress {
  done: number;
  total: number;
}
export type OnProgress = (progress: Progress) => void;

const BATCH_SIZE = 20;

/** Lets the screen paint. */
export const pause = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

/** Works through many items a few at a time, with a pause between. */
export async function inBatches<Item>(
  items: readonly Item[],
  work: (batch: Item[]) => Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  for (let done = 0; done < items.length; done += BATCH_SIZE) {
    onProgress?.({ done, total: items.length });
    if (done > 0) await pause();
    await work(items.slice(done, done + BATCH_SIZE));
  }
  if (items.length > 0) onProgress?.({ done: items.length, total: items.length });
}
