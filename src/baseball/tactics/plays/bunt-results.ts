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

/**
 * The bases, runs and outs after each result of a bunt meant to move the runner on `lead`. A runner
 * ahead of him holds.
 */
export function getBuntAdvances(
  bases: BaseMask,
  lead: Base,
): Record<BuntResult, Advance & { outs: number }> {
  const moveLeadRunner = (destination: Destination) =>
    moveRunners(bases, (from) => {
      if (from === lead) return destination;
      return from > lead ? from : basesOn(from, 1);
    });
  const safe = moveLeadRunner(basesOn(lead, 1));
  const out = moveLeadRunner(OUT);
  const wildThrow = moveRunners(bases, (from) => basesOn(from, 2));
  return {
    wildThrow: { bases: withRunner(wildThrow.bases, 2), runs: wildThrow.runs, outs: 0 },
    buntHit: { bases: withRunner(safe.bases, 1), runs: safe.runs, outs: 0 },
    sacrifice: { bases: safe.bases, runs: safe.runs, outs: 1 },
    buntWasted: { bases, runs: 0, outs: 1 },
    leadRunnerOut: { bases: withRunner(out.bases, 1), runs: out.runs, outs: 1 },
    doublePlay: { bases: out.bases, runs: out.runs, outs: 2 },
  };
}
