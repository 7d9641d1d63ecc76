import type { Ending, GameState, GameStatus, Outing, TeamState } from '../scoring/state';
import { otherSide, type PlayerId, type Position, type Side } from '../vocabulary';
import { decisionsOf, type Decisions } from './decisions';
import type { BattingLine } from './record';

export interface LineScore {
  /** One for each inning scheduled or played. Null for a half that has not been played. */
  innings: (number | null)[];
  runs: number;
  hits: number;
  errors: number;
  leftOnBase: number;
}

export interface BatterRow {
  player: PlayerId;
  /** Null for one who only ran for another. */
  slot: number | null;
  isStarter: boolean;
  positions: Position[];
  line: BattingLine;
}

export interface TeamBox extends LineScore {
  /** In batting order, each substitute under the man whom he replaced. */
  batters: BatterRow[];
  /** In order of appearance, with the win, loss and save counted. */
  pitchers: Outing[];
}

export interface BoxScore {
  status: GameStatus;
  ending: Ending | null;
  away: Side;
  home: Side;
  teams: Record<Side, TeamBox>;
  decisions: Decisions;
}

export function lineScore(state: GameState, side: Side): LineScore {
  const { hits, errors, leftOnBase } = state.teams[side];
  const played = state.halves.filter(({ begun }) => begun || state.status === 'live');
  const own = played.filter((half) => half.side === side);
  const length = Math.max(state.setup.rules.innings, played.at(-1)?.inning ?? 0);
  const endedAtBat =
    state.status === 'final' && state.battingSide === side && state.halves.at(-1)?.begun;
  return {
    innings: Array.from({ length }, (_, index) => own[index]?.runs ?? null),
    runs: state.score[side],
    hits,
    errors,
    leftOnBase: leftOnBase + (endedAtBat ? state.runners.length : 0),
  };
}

function batterRows({ batting, stints, lineup }: TeamState): BatterRow[] {
  const inOrder = stints.filter(({ slot }) => slot !== null);
  const arrival = (row: BatterRow) => inOrder.findIndex(({ player }) => player === row.player);
  const place = (row: BatterRow) => row.slot ?? lineup.length;
  return Object.entries(batting)
    .map(([player, line]) => {
      const own = inOrder.filter((stint) => stint.player === player);
      const positions = [...new Set(own.flatMap((stint) => stint.positions))];
      const isStarter = own[0]?.enteredAt === null;
      return { player, slot: own[0]?.slot ?? null, isStarter, positions, line };
    })
    .sort((a, b) => place(a) - place(b) || arrival(a) - arrival(b));
}

function pitcherRows(state: GameState, side: Side, { win, loss, save }: Decisions): Outing[] {
  const won = state.ending?.winner === side;
  return state.teams[side].outings.map((outing) => ({
    ...outing,
    line: {
      ...outing.line,
      wins: Number(won && outing.pitcher === win),
      losses: Number(!won && outing.pitcher === loss),
      saves: Number(won && outing.pitcher === save),
    },
  }));
}

export function boxScore(state: GameState): BoxScore {
  const decisions = decisionsOf(state);
  const teamBox = (side: Side): TeamBox => ({
    ...lineScore(state, side),
    batters: batterRows(state.teams[side]),
    pitchers: pitcherRows(state, side, decisions),
  });
  const home = state.setup.isHome ? 'us' : 'them';
  return {
    status: state.status,
    ending: state.ending,
    away: otherSide(home),
    home,
    teams: { us: teamBox('us'), them: teamBox('them') },
    decisions,
  };
}
