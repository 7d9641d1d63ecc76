import type { Day } from '../day';
import type { Expectancy } from '../expectancy/types';
import { halfInningName } from '../format';
import { shortName } from '../player-names';
import { entryOf } from '../scoring/log';
import type { GameState, GameStatus, LogEntry } from '../scoring/state';
import { describeEntry } from '../scoring/words/describe';
import { boxScore } from '../stats/box-score';
import type { Side } from '../vocabulary';
import { reviewCall, type CallReview } from './calls';
import type { Named, Names } from './names';
import { teamReport, type Pitcher, type TeamReport } from './team-report';
import { keyPlays, winFlow, type WinPoint } from './win-flow';
import { headlineOf, scoreName, situationName, standingOf } from './words';

/** A point of the chart, with what to say of it. */
export interface Moment extends WinPoint {
  /** Its place in the flow. */
  index: number;
  /** "Bottom 9th" */
  when: string;
  /** Before the play: "Bottom 9th · 1 out · Runner on 2nd". */
  situation: string;
  play: string;
  /** After the play: "We lead 3–2". */
  score: string;
}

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

const OPENING = {
  when: 'Start',
  situation: 'Before the first pitch',
  play: 'Play ball',
  score: scoreName({ us: 0, them: 0 }),
};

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

  const closing = {
    when: 'End',
    situation: 'End of the game',
    play: headline,
    score: scoreName(state.score),
  };
  const flow = winFlow(state, expectancy).map((point, index): Moment => {
    const { entry } = point;
    if (entry) {
      const [when, situation] = [halfInningName(entry.before), situationName(entry.before)];
      return {
        ...point,
        index,
        when,
        situation,
        play: describe(entry),
        score: scoreName(entry.score),
      };
    }
    return { ...point, index, ...(index === 0 ? OPENING : closing) };
  });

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
