import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { ScorebookContext } from '../../state/context';
import { useOpening } from '../../state/opening';
import { Box } from '../../ui/Box';
import { Loading } from '../../ui/Loading';
import { DatabaseProblem } from './DatabaseProblem';
import { FullPage } from './FullPage';
import { GameProgress } from './GameProgress';

/** Opens the database, and shows its children only once that has worked. */
export function ScorebookGate({ children }: { children: ReactNode }) {
  const { opening, tryAgain, startEmpty } = useOpening(useDevice());

  if (opening.status === 'ready') {
    return <ScorebookContext value={opening.scorebook}>{children}</ScorebookContext>;
  }
  if (opening.status !== 'opening') {
    return <DatabaseProblem failure={opening} onTryAgain={tryAgain} onStartEmpty={startEmpty} />;
  }
  if (opening.rebuild) {
    return (
      <FullPage>
        <GameProgress label="Updating your statistics" progress={opening.rebuild} />
      </FullPage>
    );
  }
  return (
    <Box flex={1} backgroundColor="board">
      <Loading label="Opening the scorebook" color="accent" />
    </Box>
  );
}
