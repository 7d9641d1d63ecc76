import { useState } from 'react';
import { counted } from '../../../baseball/format';
import type { Player } from '../../../baseball/player';
import { createDayFormatter, type LoggedGame } from '../../../baseball/season/game-log';
import { BATTING, pitchingStatistics, type Discipline } from '../../../baseball/season/statistics';
import { useSettings } from '../../../state/settings';
import { useTeamLookup } from '../../../state/teams';
import { Row } from '../../../ui/Box';
import { IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { DataTable } from '../../../ui/DataTable';
import { figureColumn, fitColumns } from '../season/table-columns';
import { useGoToGame } from '../../navigation/use-go-to-game';

/** A career can be a thousand games long, and only one page of it is ever drawn. */
const PAGE_SIZE = 15;

function statisticsLogged(discipline: Discipline, eraInnings: number) {
  if (discipline === 'batting') {
    const { atBats, runs, hits, doubles, triples, homeRuns, rbi, walks, strikeouts } = BATTING;
    return [atBats, runs, hits, doubles, triples, homeRuns, rbi, walks, strikeouts, BATTING.steals];
  }
  const { innings, hits, runs, earnedRuns, walks, strikeouts, pitches, strikeRate } =
    pitchingStatistics(eraInnings);
  return [innings, hits, runs, earnedRuns, walks, strikeouts, pitches, strikeRate];
}

interface GameLogCardProps {
  discipline: Discipline;
  player: Player;
  /** Oldest first. */
  log: readonly LoggedGame[];
}

export function GameLogCard({ discipline, player, log }: GameLogCardProps) {
  const teams = useTeamLookup();
  const goToGame = useGoToGame();
  const statistics = statisticsLogged(discipline, useSettings().eraInnings);
  const [wantedPage, setPage] = useState(0);
  const pages = Math.ceil(log.length / PAGE_SIZE);
  const page = Math.min(wantedPage, pages - 1);
  const rows = [...log].reverse().slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE);
  const formatDay = createDayFormatter(log);

  /** "Apr 17 at Millers", from the side of the player's own team. */
  function gameName({ header }: LoggedGame) {
    const isOurs = header.ourTeamId === player.teamId;
    const other = teams.get(isOurs ? header.opponentTeamId : header.ourTeamId);
    const day = formatDay(header.date);
    return `${day} ${header.isHome === isOurs ? 'vs' : 'at'} ${other?.name ?? ''}`;
  }

  const pager = pages > 1 && (
    <Row>
      <IconButton
        label="Later games"
        icon="back"
        kind="secondary"
        disabled={page === 0}
        onPress={() => setPage(page - 1)}
      />
      <IconButton
        label="Earlier games"
        icon="forward"
        kind="secondary"
        disabled={page === pages - 1}
        onPress={() => setPage(page + 1)}
      />
    </Row>
  );
  const note = counted(log.length, 'game') + (pages > 1 ? `, page ${page + 1} of ${pages}` : '');
  return (
    <Card title="Game log" note={note} action={pager} isFlush>
      <DataTable
        label="Game log"
        columns={fitColumns(
          [{ title: 'Game', text: gameName }, ...statistics.map(figureColumn)],
          rows,
        )}
        rows={rows}
        keyOf={({ header }) => header.id}
        onPressRow={({ header }) => goToGame(header)}
      />
    </Card>
  );
}
