import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GamesScreen } from '../games/GamesScreen';
import { CrashBoundary } from '../recovery/CrashBoundary';
import { CrashedScreen } from '../recovery/Crashed';
import { ReferenceScreen } from '../reference/ReferenceScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function TabStack({ root }: { root: keyof Routes }) {
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={{ headerShown: false, statusBarStyle: 'light' }}
      screenLayout={({ children }) => (
        <CrashBoundary Fallback={CrashedScreen}>{children}</CrashBoundary>
      )}
    >
      <Stack.Screen name="Games" component={GamesScreen} />
      <Stack.Screen name="Reference" component={ReferenceScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
