import { useState, type ReactNode } from 'react';
import type { Player } from '../../../baseball/player';
import type { LoggedGame } from '../../../baseball/season/game-log';
import { mainDiscipline, type Discipline } from '../../../baseball/season/statistics';
import type { PlayerRecord } from '../../../baseball/stats/record';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Segmented } from '../../../ui/Segmented';
import { PeriodBar } from '../season/PeriodBar';
import type { PeriodChoice } from '../season/use-period';
import { DISCIPLINE_NAMES } from '../words';
import { GameLogCard } from './GameLogCard';
import { SplitsCard } from './SplitsCard';
import { TotalsCard } from './TotalsCard';
import { TrendCard } from './TrendCard';

const DISCIPLINES = (['batting', 'pitching'] as const).map((value) => ({
  value,
  label: DISCIPLINE_NAMES[value],
}));

interface PlayerRecordViewProps {
  player: Player;
  choice: PeriodChoice;
  /** Oldest first. */
  log: readonly LoggedGame[];
  total: PlayerRecord;
  /** Shown in place of the record until that has been read. */
  pending: ReactNode;
}

export function PlayerRecordView({ player, choice, log, total, pending }: PlayerRecordViewProps) {
  const [chosen, choose] = useState<Discipline>();
  const discipline = chosen ?? mainDiscipline(total);
  const played = log.filter(({ record }) => record[discipline].games > 0);

  return (
    <>
      <PeriodBar choice={choice}>
        <Segmented label="Record" options={DISCIPLINES} value={discipline} onChange={choose} />
      </PeriodBar>
      {pending}
      {!pending && played.length === 0 && (
        <Card>
          <EmptyState
            icon="chart"
            title={`No ${discipline} recorded`}
            message="Score a game with this player in it, and the trend, splits and game log show here."
          />
        </Card>
      )}
      {played.length > 1 && (
        <TrendCard key={`${discipline} ${choice.name}`} discipline={discipline} log={played} />
      )}
      {played.length > 0 && (
        <>
          <TotalsCard discipline={discipline} record={total} />
          <SplitsCard discipline={discipline} player={player} log={played} />
          <GameLogCard discipline={discipline} player={player} log={played} />
        </>
      )}
    </>
  );
}
