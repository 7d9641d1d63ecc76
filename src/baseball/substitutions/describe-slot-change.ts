import { ordinal } from '../format';
import { whyIneligible } from '../scoring/eligibility';
import { slotOf } from '../scoring/lineup';
import type { GameState, NameOf, Slot } from '../scoring/state';
import type { Side } from '../vocabulary';

/** How an edited slot differs from the same slot in `state`. Null if it does not. */
export function describeSlotChange(
  state: GameState,
  side: Side,
  { slot, player, position }: Slot & { slot: number },
  getName: NameOf,
): string | null {
  const team = state.teams[side];
  const savedPlayer = team.lineup[slot]?.player ?? null;
  const savedPosition = team.lineup[slot]?.position ?? null;
  if (player === null) return savedPlayer && `${getName(savedPlayer)} leaves`;
  if (player === savedPlayer) {
    if (position === savedPosition) return null;
    return savedPosition ? `Was ${savedPosition}` : 'New position';
  }
  const savedSlot = slotOf(team, player);
  if (savedSlot !== null) return `Was batting ${ordinal(savedSlot + 1)}`;
  const description = savedPlayer ? `In for ${getName(savedPlayer)}` : 'Joins the order';
  const violation = whyIneligible(state, side, player, { as: 'batter', slot });
  return violation ? `${description} · ${violation}` : description;
}
