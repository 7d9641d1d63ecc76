import { useMemo } from 'react';
import { buildReport, type Report } from '../../baseball/report/report';
import { placeholderName } from '../../baseball/scoring/placeholders';
import { useExpectancy } from '../../state/expectancy';
import { useOpenGame } from '../../state/game';
import { usePlayerLookup } from '../../state/players';
import { useTeam } from '../../state/teams';

/** The open game's report, made again whenever the game, a name or the tables change. */
export function useReport(): Report {
  const { state } = useOpenGame();
  const { expectancy } = useExpectancy();
  const players = usePlayerLookup();
  const us = useTeam(state.setup.ourTeamId)?.name ?? 'Our team';
  const them = useTeam(state.setup.opponentTeamId)?.name ?? 'Opponent';

  return useMemo(
    () =>
      buildReport(state, expectancy, {
        teams: { us, them },
        player: (id) => players.get(id) ?? { name: placeholderName(id) ?? 'Unknown', number: null },
      }),
    [state, expectancy, players, us, them],
  );
}
