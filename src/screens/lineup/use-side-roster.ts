import type { Side } from '../../baseball/vocabulary';
import { useGameSelector } from '../../state/game';
import { usePlayers } from '../../state/players';

export const useSideTeamId = (side: Side) =>
  useGameSelector(({ state: { setup } }) =>
    side === 'us' ? setup.ourTeamId : setup.opponentTeamId,
  );

/** The ids of the side's players that are not archived, sorted by jersey number. */
export const useSideRoster = (side: Side) =>
  usePlayers(useSideTeamId(side))
    .filter(({ archived }) => !archived)
    .map(({ id }) => id);
