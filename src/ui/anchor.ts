import type { GestureResponderEvent } from 'react-native';
import type { Anchor } from '../device/device';

/** The frame of the control that was pressed, for a share sheet to point at. */
export function anchorOf(event: GestureResponderEvent): Anchor | undefined {
  const control = event.currentTarget;
  if (typeof control === 'number') return undefined;
  const { x, y, width, height } = control.getBoundingClientRect();
  return { x, y, width, height };
}
