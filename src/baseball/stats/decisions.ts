import { OUTS_PER_HALF } from '../bases/bases';
import { logOf } from '../scoring/log';
import type { GameState, LogEntry, Outing } from '../scoring/state';
import { otherSide, type PlayerId, type Side } from '../vocabulary';

export interface Decisions {
  win: PlayerId | null;
  loss: PlayerId | null;
  save: PlayerId | null;
}

const NO_DECISIONS: Decisions = { win: null, loss: null, save: null };

/** Rule 9.19(d): a save needs a lead of three or fewer for an inning, or three innings' work. */
const CLOSE_LEAD = 3;
const LONG_SAVE_OUTS = 9;
/** The batter and the hitter on deck, either of whom may be the tying run. */
const BATTERS_IN_SIGHT = 2;

/** The event on which the winner took the lead for good, and who is charged with that run. */
function goAhead(log: readonly LogEntry[], winner: Side) {
  const loser = otherSide(winner);
  const lastLevel = log.findLastIndex(({ score }) => score[winner] <= score[loser]);
  const entry = log[lastLevel + 1];
  if (!entry) return null;
  const runs = entry.moves.flatMap(({ run }) => run ?? []);
  const lastFaced = log.slice(0, lastLevel + 2).findLast((seen) => seen.battingSide === winner);
  return { index: lastLevel + 1, chargedTo: (runs[-entry.before.lead] ?? lastFaced)?.pitcher };
}

/**
 * Rule 9.17(b) asks five innings of nine from a starter, and four if his team fielded only five.
 * A shorter schedule asks for just over half of it: four of seven or six, three of five.
 */
function starterOutsNeeded(scheduled: number, outings: readonly Outing[]): number {
  const fielded = Math.ceil(outings.reduce((sum, { line }) => sum + line.outs, 0) / OUTS_PER_HALF);
  const innings = Math.min(5, Math.floor(scheduled / 2) + 1, Math.max(1, fielded - 1));
  return innings * OUTS_PER_HALF;
}

/** Rule 9.17(c): under an inning with two earned runs is "ineffective in a brief appearance". */
const wasIneffective = ({ line }: Outing) => line.outs < OUTS_PER_HALF && line.earnedRuns >= 2;

function mostEffective(outings: readonly Outing[]): Outing | undefined {
  const worth = ({ line }: Outing) => line.outs - OUTS_PER_HALF * line.runs;
  const best = Math.max(...outings.map(worth));
  return outings.find((outing) => worth(outing) === best);
}

function winningPitcher(state: GameState, winner: Side, ofRecord: PlayerId | undefined) {
  const { outings } = state.teams[winner];
  const index = Math.max(
    0,
    outings.findIndex(({ pitcher }) => pitcher === ofRecord),
  );
  const outing = outings[index];
  if (!outing) return null;
  const qualifies =
    index === 0
      ? outing.line.outs >= starterOutsNeeded(state.setup.rules.innings, outings)
      : !wasIneffective(outing);
  return (qualifies ? outing : (mostEffective(outings.slice(index + 1)) ?? outing)).pitcher;
}

/** Rule 9.19. `fielding` is the winner's pitches and plays in the field. */
function savingPitcher(outings: readonly Outing[], fielding: LogEntry[], win: PlayerId | null) {
  const finisher = fielding.at(-1)?.pitcher;
  const arrival = fielding[fielding.findLastIndex(({ pitcher }) => pitcher !== finisher) + 1];
  const outing = outings.slice(1).find(({ pitcher }) => pitcher === finisher);
  if (!arrival || !outing || finisher === win) return null;
  const lead = -arrival.before.lead;
  const { outs } = outing.line;
  const wasTested =
    (lead <= CLOSE_LEAD && outs >= OUTS_PER_HALF) ||
    lead <= arrival.runners.length + BATTERS_IN_SIGHT ||
    outs >= LONG_SAVE_OUTS;
  return lead > 0 && outs > 0 && wasTested ? outing.pitcher : null;
}

/**
 * Win, loss and save by rules 9.17 and 9.19, unless the scorer has named another pitcher of that
 * team. Pass `{}` for what the rules alone propose.
 */
export function decisionsOf(state: GameState, overrides = state.decisions): Decisions {
  const winner = state.ending?.winner;
  if (!winner) return NO_DECISIONS;
  const loser = otherSide(winner);
  const decide = (side: Side, named: PlayerId | null | undefined, proposed: PlayerId | null) => {
    const stands = named === null || state.teams[side].outings.some((o) => o.pitcher === named);
    return stands ? (named ?? null) : proposed;
  };

  const revertedInning = state.ending?.reason === 'reverted' ? state.situation.inning : null;
  const log = logOf(state).filter(
    ({ applied, before }) => applied && before.inning !== revertedInning,
  );
  const isFielding = ({ battingSide, event }: LogEntry) =>
    battingSide === loser && (event.type === 'pitch' || event.type === 'play');
  // A forfeit to a team that was not ahead has no such run, and no decisions (rule 9.03(e)).
  const lead = goAhead(log, winner);
  const ofRecord = log.slice(0, lead?.index).findLast(isFielding)?.pitcher;
  const losingStarter = state.teams[loser].outings[0]?.pitcher ?? null;

  const win = decide(winner, overrides.win, lead && winningPitcher(state, winner, ofRecord));
  const loss = decide(loser, overrides.loss, lead && (lead.chargedTo ?? losingStarter));
  const saver = lead && savingPitcher(state.teams[winner].outings, log.filter(isFielding), win);
  const save = decide(winner, overrides.save, saver);
  return { win, loss, save: save === win ? null : save };
}
