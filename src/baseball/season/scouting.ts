import { counted, decimal, percent } from '../format';
import { AVERAGE_RATING, hasHittingEstimate, type Player } from '../player';
import { byNumber } from '../player-names';
import { ratio } from '../stats/rates';
import { emptyRecord, type BattingLine, type PlayerRecord } from '../stats/record';
import { standingOf, winsAndLosses, type GameResult } from './results';
import type { TeamTable } from './team-table';

export const MEETINGS_LISTED = 5;

export interface ScoutedPlayer {
  player: Player;
  record: PlayerRecord;
}

interface KeyFigure {
  label: string;
  value: string;
  note: string;
}

export interface ScoutingSheet {
  /** Our record against them, and how often they bunt and run. */
  figures: KeyFigure[];
  /** Those we have faced most come first. */
  hitters: ScoutedPlayer[];
  pitchers: ScoutedPlayer[];
}

function habitsOf(team: BattingLine): KeyFigure[] {
  const tries = team.steals + team.caughtStealing;
  return [
    {
      label: 'Bunts per game',
      value: decimal(ratio(team.bunts, team.games), 1),
      note: `${team.bunts} in ${counted(team.plateAppearances, 'appearance')}`,
    },
    {
      label: 'Steal attempts per game',
      value: decimal(ratio(tries, team.games), 1),
      note: `${tries} in ${counted(team.games, 'game')}`,
    },
    {
      label: 'Safe on steals',
      value: percent(ratio(team.steals, tries)),
      note: `${team.steals} of ${tries}`,
    },
  ];
}

/** Before a first meeting, a pitcher is known by having been given an estimate as one. */
const isPitcher = ({ player: { ratings }, record }: ScoutedPlayer) =>
  record.pitching.games > 0 ||
  ratings.stuff !== AVERAGE_RATING ||
  ratings.control !== AVERAGE_RATING;

const isHitter = (scouted: ScoutedPlayer) =>
  scouted.record.batting.games > 0 || hasHittingEstimate(scouted.player) || !isPitcher(scouted);

/** `table` is the opponent's, over the same `games`. Archived players have left, and are left out. */
export function scoutingSheet(
  roster: readonly Player[],
  table: TeamTable,
  games: readonly GameResult[],
): ScoutingSheet {
  const records = new Map(table.lines.map(({ playerId, record }) => [playerId, record]));
  const scouted = roster
    .filter((player) => !player.archived)
    .map((player) => ({ player, record: records.get(player.id) ?? emptyRecord() }));
  const most = (count: (record: PlayerRecord) => number) => (a: ScoutedPlayer, b: ScoutedPlayer) =>
    count(b.record) - count(a.record) || byNumber(a.player, b.player);
  const standing = standingOf(games);

  return {
    figures: [
      {
        label: 'Our record',
        value: winsAndLosses(standing),
        note: `${counted(standing.runsFor, 'run')} for, ${standing.runsAgainst} against`,
      },
      ...habitsOf(table.total.record.batting),
    ],
    hitters: scouted.filter(isHitter).sort(most(({ batting }) => batting.plateAppearances)),
    pitchers: scouted.filter(isPitcher).sort(most(({ pitching }) => pitching.battersFaced)),
  };
}
