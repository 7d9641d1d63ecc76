import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Intercepts touches on its parent for `DOUBLE_TAP_TIMEOUT_MS` after it mounts. Render it as the
 * last child wherever a tap replaces the control under the finger, so that the second tap of a
 * double tap does not press the new control.
 */
export function DoubleTapGuard() {
  const [isActive, setActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
  );
}
