import {
  basesOn,
  moveRunners,
  OUT,
  withRunner,
  type Advance,
  type Destination,
} from '../../bases/bases';
import type { Base, BaseMask } from '../../vocabulary';

/** What can come of a bunt in fair ground. */
export const BUNT_RESULTS = [
  'wildThrow',
  'buntHit',
  'sacrifice',
  'buntWasted',
  'leadRunnerOut',
  'doublePlay',
] as const;
export type BuntResult = (typeof BUNT_RESULTS)[number];
export type ByBuntResult = Record<BuntResult, number>;

/** The bases after a bunt meant to move the runner on `lead`. Anyone ahead of him holds. */
export function afterBunt(
  bases: BaseMask,
  lead: Base,
  result: BuntResult,
): Advance & { outs: number } {
  const move = (leadTo: Destination) =>
    moveRunners(bases, (from) => {
      if (from >= lead) return from === lead ? leadTo : from;
      return basesOn(from, 1);
    });
  const batterTo = (base: Base, after: Advance) => ({
    ...after,
    bases: withRunner(after.bases, base),
  });

  switch (result) {
    case 'wildThrow':
      return {
        ...batterTo(
          2,
          moveRunners(bases, (from) => basesOn(from, 2)),
        ),
        outs: 0,
      };
    case 'buntHit':
      return { ...batterTo(1, move(basesOn(lead, 1))), outs: 0 };
    case 'sacrifice':
      return { ...move(basesOn(lead, 1)), outs: 1 };
    case 'buntWasted':
      return { bases, runs: 0, outs: 1 };
    case 'leadRunnerOut':
      return { ...batterTo(1, move(OUT)), outs: 1 };
    case 'doublePlay':
      return { ...move(OUT), outs: 2 };
  }
}
