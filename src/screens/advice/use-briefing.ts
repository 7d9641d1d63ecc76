import { useMemo } from 'react';
import type { Workloads } from '../../baseball/pitching/workloads';
import type { Background } from '../../baseball/tactics/game-matchup';
import type { Side } from '../../baseball/vocabulary';
import { useExpectancy } from '../../state/expectancy';
import { useGameSelector } from '../../state/game';
import { useHistory, type History } from '../../state/history';
import { usePlayerLookup, usePlayers } from '../../state/players';
import { useSettings } from '../../state/settings';
import { useGameWorkloads } from '../pitching/use-workloads';

const NO_HISTORY: History = {
  career: new Map(),
  season: new Map(),
  stealsAllowed: { successes: 0, attempts: 0 },
};

const NO_WORKLOADS: Record<Side, Workloads> = { us: new Map(), them: new Map() };

/** All that the pane needs from outside the open game. No tap changes it. */
export interface Briefing extends History, Background {
  workloads: Record<Side, Workloads>;
  tables: ReturnType<typeof useExpectancy>;
  /** Earlier games could not be read. */
  hasFailed: boolean;
}

/** Null while it is read. Held above both halves, so that no change of sides reads or rescales. */
export function useBriefing(): Briefing | null {
  const historyQuery = useHistory();
  const workloadsQuery = useGameWorkloads();
  const tables = useExpectancy();
  const level = useSettings().leagueLevel;
  const players = usePlayerLookup();
  const ours = usePlayers(useGameSelector(({ state }) => state.setup.ourTeamId));
  const roster = useMemo(() => ours.flatMap(({ id, archived }) => (archived ? [] : id)), [ours]);
  const history = historyQuery.hasFailed ? NO_HISTORY : historyQuery.data;
  const workloads = workloadsQuery.hasFailed ? NO_WORKLOADS : workloadsQuery.data;
  const hasFailed = historyQuery.hasFailed || workloadsQuery.hasFailed;

  return useMemo(
    () =>
      history && workloads
        ? { ...history, workloads, tables, level, players, roster, hasFailed }
        : null,
    [history, workloads, tables, level, players, roster, hasFailed],
  );
}
