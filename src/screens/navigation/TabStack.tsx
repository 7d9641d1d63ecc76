import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GamesScreen } from '../games/GamesScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function TabStack({ root }: { root: keyof Routes }) {
  return (
    <Stack.Navigator initialRouteName={root} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Games" component={GamesScreen} />
    </Stack.Navigator>
  );
}
