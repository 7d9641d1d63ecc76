import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from '../../device/context';
import { useLayout } from '../../ui/layout';
import type { ScreenProps } from '../navigation/routes';
import { GameGate } from '../recovery/GameGate';
import { ARRANGEMENTS } from './Arrangements';
import { layoutFor, SizesContext } from './live-layout';
import { LiveSheets } from './LiveSheets';

/** Nothing here reads the game: each figure subscribes for itself, so a pitch renders only those. */
export function LiveScreen({ route }: ScreenProps<'Live'>) {
  const device = useDevice();
  useFocusEffect(useCallback(() => device.keepAwake(), [device]));

  const { width, height } = useLayout();
  const { arrangement, sizes } = layoutFor(width, height);
  const Arranged = ARRANGEMENTS[arrangement];

  return (
    <GameGate gameId={route.params.gameId} title="Live game">
      <SizesContext value={sizes}>
        <LiveSheets>
          <Arranged />
        </LiveSheets>
      </SizesContext>
    </GameGate>
  );
}
