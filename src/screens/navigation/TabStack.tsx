import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GamesScreen } from '../games/GamesScreen';
import { ReferenceScreen } from '../reference/ReferenceScreen';
import { ReportScreen } from '../report/ReportScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TeamsScreen } from '../teams/list/TeamsScreen';
import { PlayerScreen } from '../teams/player/PlayerScreen';
import { TeamScreen } from '../teams/team/TeamScreen';
import type { TabRoutes } from './routes';
import { STACK_SCREEN_OPTIONS, wrapInCrashBoundary } from './stack-options';

const Stack = createNativeStackNavigator<TabRoutes>();

export function TabStack({ root }: { root: keyof TabRoutes }) {
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={STACK_SCREEN_OPTIONS}
      screenLayout={wrapInCrashBoundary}
    >
      <Stack.Screen name="Games" component={GamesScreen} />
      <Stack.Screen name="Teams" component={TeamsScreen} />
      <Stack.Screen name="Reference" component={ReferenceScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
    </Stack.Navigator>
  );
}
