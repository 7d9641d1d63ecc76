import type { Day } from '../day';
import type { Expectancy } from '../expectancy/types';
import { shortName } from '../player-names';
import { entryOf } from '../scoring/log';
import type { GameState, GameStatus, LogEntry } from '../scoring/state';
import { describeEntry } from '../scoring/words/describe';
import { boxScore } from '../stats/box-score';
import type { Side } from '../vocabulary';
import { reviewCall, type CallReview } from './calls';
import { momentsOf, type Moment } from './moments';
import type { Named, Names } from './names';
import { teamReport, type Pitcher, type TeamReport } from './team-report';
import { keyPlays, winFlow } from './win-flow';
import { headlineOf, standingOf } from './words';

export interface ReportedCall extends CallReview {
  /** Whose record it goes on. */
  who: Named;
  /** The play that settled it, if one did. */
  play: string | null;
}

export interface Decision {
  title: 'Win' | 'Loss' | 'Save';
  pitcher: Pitcher;
}

/** All that the screen and every export say of one game. */
export interface Report {
  date: Day;
  status: GameStatus;
  winner: Side | null;
  /** "Hawks vs Millers" at home, "Hawks at Millers" away. */
  title: string;
  headline: string;
  standing: string;
  teams: Record<Side, TeamReport>;
  /** The visitors, then the home team. */
  lineScore: TeamReport[];
  decisions: Decision[];
  flow: Moment[];
  keyPlays: Moment[];
  calls: ReportedCall[];
}

const DECISION_COUNTS = [
  ['Win', 'wins'],
  ['Loss', 'losses'],
  ['Save', 'saves'],
] as const;

const decisionsAmong = (pitchers: Pitcher[]): Decision[] =>
  DECISION_COUNTS.flatMap(([title, count]) =>
    pitchers.filter(({ line }) => line[count] > 0).map((pitcher) => ({ title, pitcher })),
  );

export function buildReport(state: GameState, expectancy: Expectancy, names: Names): Report {
  const box = boxScore(state);
  const innings = state.halves.findLast(({ begun }) => begun)?.inning ?? 0;
  const headline = headlineOf(state, innings, names);
  const describe = (entry: LogEntry) => describeEntry(entry, (id) => shortName(names.player(id)));
  const flow = momentsOf(winFlow(state, expectancy), { state, headline, describe });

  const calls = state.calls.map((call) => {
    const settling = entryOf(state, call.settledBy);
    const who = names.player(call.player);
    return { ...reviewCall(call), who, play: settling && describe(settling) };
  });

  const us = teamReport('us', { state, box, flow, names });
  const them = teamReport('them', { state, box, flow, names });
  return {
    date: state.setup.date,
    status: state.status,
    winner: state.ending?.winner ?? null,
    title: `${us.name} ${state.setup.isHome ? 'vs' : 'at'} ${them.name}`,
    headline,
    standing: standingOf(state, innings),
    teams: { us, them },
    lineScore: state.setup.isHome ? [them, us] : [us, them],
    decisions: decisionsAmong([...us.pitchers, ...them.pitchers]),
    flow,
    keyPlays: keyPlays(flow),
    calls,
  };
}
