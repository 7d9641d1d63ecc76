import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from '../../device/context';
import { useGameSelector } from '../../state/game';

/** Keeps the display awake while its screen has focus and the game's status is `live`. */
export function WakeLock() {
  const device = useDevice();
  const isLive = useGameSelector(({ state }) => state.status === 'live');
  useFocusEffect(useCallback(() => (isLive ? device.keepAwake() : undefined), [device, isLive]));
  return null;
}
