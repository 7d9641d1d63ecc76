import { shortDay } from '../../baseball/day';
import type { PlayerId } from '../../baseball/vocabulary';
import type { Arm } from '../pitching/use-bullpen';

/** The reason that the pitch limit forbids `playerId` to pitch, or null. */
export function getRestViolation(bullpen: readonly Arm[], playerId: PlayerId): string | null {
  const resting = bullpen.find(({ player }) => player.id === playerId)?.readiness.resting;
  return resting ? `Needs rest until ${shortDay(resting.restedFrom)}` : null;
}
