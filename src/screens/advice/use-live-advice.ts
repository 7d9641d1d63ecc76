import { useMemo } from 'react';
import { advise } from '../../baseball/tactics/advise';
import { matchupOf } from '../../baseball/tactics/game-matchup';
import { useOpenGame } from '../../state/game';
import type { Briefing } from './use-briefing';

/** Null unless one of our batters is up. */
export function useLiveAdvice(briefing: Briefing) {
  const { state } = useOpenGame();
  return useMemo(() => {
    const { expectancy } = briefing.tables;
    const matchup = matchupOf(state, briefing);
    return matchup && { matchup, expectancy, advice: advise(matchup, expectancy) };
  }, [state, briefing]);
}
