import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CrashBoundary } from '../recovery/CrashBoundary';
import { CrashedScreen } from '../recovery/Crashed';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  statusBarStyle: 'light',
  // From iOS 26 the default is true, and a swipe on a wide table would pop the screen.
  fullScreenGestureEnabled: false,
};

export function wrapInCrashBoundary({ children }: { children: ReactElement }) {
  return <CrashBoundary Fallback={CrashedScreen}>{children}</CrashBoundary>;
}
