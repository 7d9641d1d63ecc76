import { DeferredGame } from '../../state/DeferredGame';
import { useLayout } from '../../ui/layout';
import type { ScreenProps } from '../navigation/routes';
import { GameGate } from '../recovery/GameGate';
import { ARRANGEMENTS } from './Arrangements';
import { layoutFor, SizesContext } from './live-layout';
import { LiveSheets } from './LiveSheets';
import { WakeLock } from './WakeLock';

/** Nothing here reads the game: each figure subscribes for itself, so a pitch renders only those. */
export function LiveScreen({ route }: ScreenProps<'Live'>) {
  const { width, height } = useLayout();
  const { arrangement, sizes } = layoutFor(width, height);
  const Arranged = ARRANGEMENTS[arrangement];

  return (
    <GameGate gameId={route.params.gameId} title="Live game">
      <WakeLock />
      <SizesContext value={sizes}>
        <LiveSheets>
          <DeferredGame>
            <Arranged />
          </DeferredGame>
        </LiveSheets>
      </SizesContext>
    </GameGate>
  );
}
