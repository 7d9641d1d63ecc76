import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { useLayout } from '../../ui/layout';
import { FONTS, useTheme } from '../../ui/theme';
import { INITIAL_TAB_NAME } from './routes';
import { TabStack } from './TabStack';

const TABS = [
  { root: 'Games', icon: 'ball' },
  { root: 'Teams', icon: 'teams' },
  { root: 'Reference', icon: 'reference' },
  { root: 'Settings', icon: 'settings' },
] as const;

const TAB_BAR_HEIGHT = 58;
const SHORT_TAB_BAR_HEIGHT = 46;

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { colors } = useTheme();
  const { isNarrow, isShort } = useLayout();
  const tabBarHeight = isShort && !isNarrow ? SHORT_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT;
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      initialRouteName={INITIAL_TAB_NAME}
      screenOptions={{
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
        tabBarStyle: { height: tabBarHeight + insets.bottom },
      }}
    >
      {TABS.map(({ root, icon }) => (
        <Tab.Screen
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
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
