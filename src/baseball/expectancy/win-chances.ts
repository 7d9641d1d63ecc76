import type { Half } from '../vocabulary';
import { entry, upTo } from './states';

const MOST_INNINGS = 12;
const MOST_LEAD = 30;
const LEADS = upTo(2 * MOST_LEAD + 1).map((index) => index - MOST_LEAD);

/** A team's chance of winning by its lead, from −30 to 30. */
type WinsByLead = readonly number[];

/** The batting team's chances once its half is over, by the innings left after this one. */
export type AfterHalf = Record<Half, readonly WinsByLead[]>;

const atLead = (wins: WinsByLead, lead: number) => wins[lead + MOST_LEAD] ?? (lead > 0 ? 1 : 0);

/** The chance of winning with these chances of at least 1, 2… more runs before the half ends. */
export function winChance(atLeast: readonly number[], afterHalf: WinsByLead, lead: number): number {
  let before = atLead(afterHalf, lead);
  let total = before;
  for (let index = 0; index < atLeast.length && before < 1; index++) {
    const after = atLead(afterHalf, lead + index + 1);
    total += (atLeast[index] ?? 0) * (after - before);
    before = after;
  }
  return Math.min(total, 1);
}

/** Our chances as we take the field, from the other team's run chances and what follows its half. */
export const beforeTheirHalf = (atLeast: readonly number[], afterTheirs: WinsByLead): WinsByLead =>
  LEADS.map((lead) => 1 - winChance(atLeast, afterTheirs, -lead));

const finalScore = (whenTied: number): WinsByLead =>
  LEADS.map((lead) => (lead === 0 ? whenTied : Number(lead > 0)));

/** Extra innings repeat until one is not drawn, so the home team wins its share of those. */
function homeWinsExtras(fresh: Record<Half, readonly number[]>): number {
  const homeWins = (whenTied: number) =>
    1 - winChance(fresh.top, beforeTheirHalf(fresh.bottom, finalScore(whenTied)), 0);
  const [won, lost] = [homeWins(0), 1 - homeWins(1)];
  return won / (won + lost);
}

/** Works back from the last out, given each team's run chances in a fresh half-inning. */
export function solveAfterHalf(fresh: Record<Half, readonly number[]>): AfterHalf {
  const bottom = [finalScore(homeWinsExtras(fresh))];
  const top: WinsByLead[] = [];
  for (let left = 0; left < MOST_INNINGS; left++) {
    if (left > 0) bottom.push(beforeTheirHalf(fresh.top, entry(top, left - 1)));
    top.push(beforeTheirHalf(fresh.bottom, entry(bottom, left)));
  }
  return { top, bottom };
}
