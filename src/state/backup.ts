import type { Contents } from './commands/backup';
import { useCatalog, useScorebook } from './context';
import { useSelection, useWhileFocused } from './subscriptions';

export type { Progress } from '../storage/progress';

const sizeOf = ({ size }: { size: number }) => size;

/** How much the app holds. */
export function useContents(): Contents {
  const { teams, players, headers } = useCatalog();
  return {
    teams: useSelection(teams, sizeOf),
    players: useSelection(players, sizeOf),
    games: useSelection(useWhileFocused(headers), sizeOf),
  };
}

/** When the data was last replaced, if what it replaced can still be brought back. */
export const useReplacement = () =>
  useSelection(useScorebook().storage.shelf, ({ replaced }) => replaced);
