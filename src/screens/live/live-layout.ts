import { createContext, use } from 'react';

/**
 * Where the parts of the live screen stand. Only the window decides it, never the game, so that
 * the pads do not move.
 */
export type Arrangement = 'landscape' | 'portrait' | 'column' | 'sideways';

/** The scoreboard and the pads at each of their sizes: lengths in points, and text variants. */
const SIZES = {
  compact: {
    isCompact: true,
    boardHeight: 190,
    scoreRow: 36,
    diamond: 112,
    lamp: 18,
    promptHeight: 44,
    gap: 'xs',
    score: 'title',
    name: 'heading',
    detail: 'small',
    pitchPad: 'title',
    padCode: 'heading',
    padWords: 'tight',
    undo: 'tight',
    chip: 'tight',
  },
  regular: {
    isCompact: false,
    boardHeight: 252,
    scoreRow: 32,
    diamond: 136,
    lamp: 26,
    promptHeight: 44,
    gap: 'xs',
    score: 'title',
    name: 'heading',
    detail: 'small',
    pitchPad: 'title',
    padCode: 'heading',
    padWords: 'heading',
    undo: 'strong',
    chip: 'smallStrong',
  },
  roomy: {
    isCompact: false,
    boardHeight: 324,
    scoreRow: 48,
    diamond: 176,
    lamp: 34,
    promptHeight: 52,
    gap: 's',
    score: 'display',
    name: 'title',
    detail: 'body',
    pitchPad: 'display',
    padCode: 'title',
    padWords: 'title',
    undo: 'strong',
    chip: 'strong',
  },
} as const;
export type Sizes = (typeof SIZES)[keyof typeof SIZES];

/** The first that the window has room for is used. */
const LAYOUTS = [
  { width: 1200, height: 940, arrangement: 'landscape', sizes: SIZES.roomy },
  { width: 960, height: 680, arrangement: 'landscape', sizes: SIZES.regular },
  { width: 900, height: 1200, arrangement: 'portrait', sizes: SIZES.roomy },
  { width: 720, height: 900, arrangement: 'portrait', sizes: SIZES.regular },
  { width: 600, height: 720, arrangement: 'column', sizes: SIZES.regular },
  { width: 600, height: 0, arrangement: 'sideways', sizes: SIZES.compact },
] as const;

export function layoutFor(
  width: number,
  height: number,
): { arrangement: Arrangement; sizes: Sizes } {
  const fitting = LAYOUTS.find(
    (layout) =>
      width >= layout.width &&
      height >= layout.height &&
      (layout.arrangement !== 'landscape' || width > height),
  );
  return fitting ?? { arrangement: 'column', sizes: SIZES.compact };
}

export const TOP_BAR_HEIGHT = 52;

export const SizesContext = createContext<Sizes>(SIZES.regular);
export const useSizes = () => use(SizesContext);
