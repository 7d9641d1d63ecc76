import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { useLayout } from '../../ui/layout';
import { FONTS, useScheme, useTheme } from '../../ui/theme';
import { TabStack } from './TabStack';

const TABS = [
  { root: 'Games', icon: 'ball' },
  { root: 'Teams', icon: 'teams' },
  { root: 'Reference', icon: 'reference' },
  { root: 'Settings', icon: 'settings' },
] as const;

const TAB_BAR_HEIGHT = 58;
const SHORT_TAB_BAR_HEIGHT = 46;

const Tabs = createBottomTabNavigator();

export function Navigation() {
  const { colors } = useTheme();
  const { isNarrow, isShort } = useLayout();
  const tabBarHeight = isShort && !isNarrow ? SHORT_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT;
  const insets = useSafeAreaInsets();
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
      <Tabs.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarInactiveTintColor: colors.muted,
          tabBarActiveBackgroundColor: colors.primarySoft,
          tabBarLabelPosition: isNarrow ? 'below-icon' : 'beside-icon',
          // The bar has a fixed height, which a scaled label would overflow.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: {
            fontFamily: FONTS.strong,
            fontWeight: 'normal',
            fontSize: isNarrow ? 13 : 17,
          },
          // The live screen takes the whole window: its lowest pads would sit a mis-tap from a tab.
          tabBarStyle:
            getFocusedRouteNameFromRoute(route) === 'Live'
              ? { display: 'none' }
              : { height: tabBarHeight + insets.bottom },
        })}
      >
        {TABS.map(({ root, icon }) => (
          <Tabs.Screen
            key={root}
            name={`${root}Tab`}
            options={{
              title: root,
              tabBarAccessibilityLabel: root,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={22} color={focused ? 'primaryInk' : 'muted'} />
              ),
            }}
          >
            {() => <TabStack root={root} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
