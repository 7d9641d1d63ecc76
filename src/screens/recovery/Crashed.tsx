import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GameId } from '../../baseball/vocabulary';
import { useCommands } from '../../state/commands';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useStack, type Routes } from '../navigation/routes';
import { Cause } from './Cause';
import type { CrashProps } from './CrashBoundary';
import { FullPage } from './FullPage';
import { RecoveryActions } from './RecoveryActions';

const styles = StyleSheet.create({ centered: { margin: 'auto' } });

const UNDO = {
  title: 'Undo the last entry?',
  message:
    'If the last thing you recorded keeps this screen from opening, undoing it lets you go on.',
  action: 'Undo it',
};

function Apology({ cause, children }: { cause: string; children: ReactNode }) {
  return (
    <Box width="100%" maxWidth={600} style={styles.centered}>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        message="Everything that you recorded is saved."
      >
        {children}
      </EmptyState>
      <Cause text={cause} />
    </Box>
  );
}

export function CrashedApp({ cause, onRetry }: CrashProps) {
  return (
    <FullPage>
      <Apology cause={cause}>
        <Button label="Back to your games" kind="primary" onPress={onRetry} />
      </Apology>
    </FullPage>
  );
}

export function CrashedScreen({ cause, onRetry }: CrashProps) {
  const { params } = useRoute<RouteProp<Routes>>();
  const gameId = params && 'gameId' in params ? params.gameId : undefined;
  return (
    <Screen title="Sorry">
      <Apology cause={cause}>
        {gameId === undefined ? (
          <Button label="Try again" kind="primary" onPress={onRetry} />
        ) : (
          <WaysBackToGame gameId={gameId} onRetry={onRetry} />
        )}
      </Apology>
    </Screen>
  );
}

function WaysBackToGame({ gameId, onRetry }: { gameId: GameId; onRetry: () => void }) {
  const { undo } = useCommands();
  const stack = useStack();

  async function undoAndRetry() {
    if ((await undo(gameId)).ok) onRetry();
  }

  return (
    <RecoveryActions>
      <Button label="Back to the game" kind="primary" onPress={onRetry} />
      <Button label="Open its plays" onPress={() => stack.navigate('Plays', { gameId })} />
      <ConfirmButton
        label="Undo the last entry"
        kind="secondary"
        question={UNDO}
        onConfirm={undoAndRetry}
      />
    </RecoveryActions>
  );
}
