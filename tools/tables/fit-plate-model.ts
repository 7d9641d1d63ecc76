import { asChances, byEnding, type ByEnding } from '../../src/baseball/expectancy/endings';
import type { PlateModel, StateModel } from '../../src/baseball/expectancy/plate-model';
import { entry, FRESH_COUNT, FRESH_HALF, STATES } from '../../src/baseball/expectancy/states';
import { buildTables } from '../../src/baseball/expectancy/tables';
import { winsInHalf } from '../../src/baseball/expectancy/win-lookup';
import { countEndings, groupBy, meanOf } from './counting';
import { fitCounts } from './fit-counts';
import { fitTransitions } from './fit-transitions';
import { isSwingingAway, type ObservedPlay } from './observed-plays';

/** A state's rates start from this many league-average appearances, which steadies the rare ones. */
const STATE_PRIOR_APPEARANCES = 200;

function fitState(plays: readonly ObservedPlay[], league: ByEnding): StateModel {
  const appearances = plays.filter(isSwingingAway);
  const endedBy = groupBy(appearances, (play) => play.ending);
  const counts = countEndings(appearances);
  const runnerPlays = plays.filter((play) => play.ending === null && play.to !== play.from);
  return {
    weights: byEnding(
      (ending) =>
        (counts[ending] / league[ending] + STATE_PRIOR_APPEARANCES) /
        (appearances.length + STATE_PRIOR_APPEARANCES),
    ),
    transitions: byEnding((ending) => {
      const seen = endedBy.get(ending);
      if (!seen) throw new Error(`Too few plays: one base-out state has no ${ending}.`);
      return fitTransitions(seen);
    }),
    runnerPlays: fitTransitions(runnerPlays, {
      total: runnerPlays.length / (runnerPlays.length + appearances.length),
    }),
  };
}

const TRIAL_HOME_EDGE = 1.02;

/** The edge at which the team that bats first wins as often as it really did. */
function fitHomeEdge(chain: Omit<PlateModel, 'homeEdge'>, plays: readonly ObservedPlay[]): number {
  const firstPlays = [...groupBy(plays, (play) => play.game).values()].map((all) => entry(all, 0));
  const { wins } = buildTables({ ...chain, homeEdge: TRIAL_HOME_EDGE }, 1);
  const modelled = meanOf(firstPlays, ({ situation }) =>
    winsInHalf(wins, situation)(FRESH_HALF, FRESH_COUNT, 0),
  );
  const observed = meanOf(firstPlays, (play) => play.didBattingTeamWin);
  // With no edge the game is even, and a small one moves it in proportion to its logarithm.
  return TRIAL_HOME_EDGE ** ((observed - 0.5) / (modelled - 0.5));
}

/** A walk-off cuts a play short, and teams play the last inning for one run. */
export const isBeforeLastInning = ({ situation }: ObservedPlay) =>
  situation.inning < situation.innings;

export function fitPlateModel(plays: readonly ObservedPlay[]): PlateModel {
  const ordinary = plays.filter(isBeforeLastInning);
  const appearances = ordinary.filter(isSwingingAway);
  const league = asChances(countEndings(appearances));
  const byState = groupBy(ordinary, (play) => play.from);
  const chain = {
    counts: fitCounts(appearances),
    states: STATES.map((state) => fitState(byState.get(state) ?? [], league)),
  };
  return { ...chain, homeEdge: fitHomeEdge(chain, plays) };
}
