import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GamesScreen } from '../games/GamesScreen';
import { LiveScreen } from '../live/LiveScreen';
import { PlaysScreen } from '../plays/PlaysScreen';
import { CrashBoundary } from '../recovery/CrashBoundary';
import { CrashedScreen } from '../recovery/Crashed';
import { ReferenceScreen } from '../reference/ReferenceScreen';
import { ReportScreen } from '../report/ReportScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { GameSetupScreen } from '../setup/GameSetupScreen';
import { TeamsScreen } from '../teams/list/TeamsScreen';
import { PlayerScreen } from '../teams/player/PlayerScreen';
import { ImportRosterScreen } from '../teams/roster/ImportRosterScreen';
import { NewTeamScreen } from '../teams/team/NewTeamScreen';
import { TeamScreen } from '../teams/team/TeamScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function TabStack({ root }: { root: keyof Routes }) {
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={{
        headerShown: false,
        statusBarStyle: 'light',
        // From iOS 26 the default is true, and a swipe on a wide table would pop the screen.
        fullScreenGestureEnabled: false,
      }}
      screenLayout={({ children }) => (
        <CrashBoundary Fallback={CrashedScreen}>{children}</CrashBoundary>
      )}
    >
      <Stack.Screen name="Games" component={GamesScreen} />
      <Stack.Screen name="GameSetup" component={GameSetupScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      {/* The pads reach the left edge, where a tap that slides would start the back gesture. */}
      <Stack.Screen name="Live" component={LiveScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Plays" component={PlaysScreen} />
      <Stack.Screen name="Reference" component={ReferenceScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Teams" component={TeamsScreen} />
      <Stack.Screen name="NewTeam" component={NewTeamScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="ImportRoster" component={ImportRosterScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
    </Stack.Navigator>
  );
}
