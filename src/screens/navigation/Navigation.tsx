import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useScheme, useTheme } from '../../ui/theme';
import { LiveScreen } from '../live/LiveScreen';
import { PlaysScreen } from '../plays/PlaysScreen';
import { ReportScreen } from '../report/ReportScreen';
import { GameSetupScreen } from '../setup/GameSetupScreen';
import { PlayerScreen } from '../teams/player/PlayerScreen';
import { ImportRosterScreen } from '../teams/roster/ImportRosterScreen';
import { NewTeamScreen } from '../teams/team/NewTeamScreen';
import type { RootRoutes } from './routes';
import { STACK_SCREEN_OPTIONS, wrapInCrashBoundary } from './stack-options';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export function Navigation() {
  const { colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primaryInk,
      background: colors.ground,
      card: colors.surface,
      text: colors.ink,
      border: colors.line,
    },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={wrapInCrashBoundary}>
          <Stack.Screen name="GameSetup" component={GameSetupScreen} />
          {/* The pads reach the left edge, where a tap that slides would start the back gesture. */}
          <Stack.Screen name="Live" component={LiveScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Plays" component={PlaysScreen} />
          <Stack.Screen name="NewTeam" component={NewTeamScreen} />
          <Stack.Screen name="ImportRoster" component={ImportRosterScreen} />
          {/* Also here, so that Back from a live game's box score returns to the game. */}
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
