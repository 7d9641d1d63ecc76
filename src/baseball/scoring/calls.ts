import type { GameState, TacticCall } from './state';

/** The sign that is on. */
export function activeCall({ calls }: GameState): TacticCall | null {
  const latest = calls.at(-1);
  return latest?.isOpen ? latest : null;
}

/** A call that the latest play settled, and that has no answer yet. */
export function callToAsk({ calls, lastPlay }: GameState): TacticCall | null {
  if (lastPlay === null) return null;
  return (
    calls.findLast((call) => call.settledBy === lastPlay && call.outcome === 'pending') ?? null
  );
}
