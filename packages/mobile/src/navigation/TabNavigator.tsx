// The four tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { SECOND } from '@pawchime/shared/time/localTime';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { useHasElapsed } from '../hooks/useHasElapsed';
import CollectionScreen from '../screens/collection/CollectionScreen';
import HomeScreen from '../screens/home/HomeScreen';
import LivingRoomScreen from '../screens/room/LivingRoomScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 56;
const PRELOAD_AFTER_MS = 1.5 * SECOND;
const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'LivingRoom', icon: 'sofa', component: LivingRoomScreen },
  { name: 'Collection', icon: 'cat', component: CollectionScreen },
  { name: 'Settings', icon: 'settings-cog', component: SettingsScreen },
] as const;

/** A tab that nobody has opened yet renders in slices, behind any tap. */
function Unhurried({ children }: { children: ReactNode }) {
  const isDue = useDeferredValue(true, false);
  return (useIsFocused() || isDue) && children;
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const mayPreload = useHasElapsed(PRELOAD_AFTER_MS);
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <Unhurried>{children}</Unhurried>}
      screenOptions={{
        headerShown: false,
        lazy: !mayPreload,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.muted,
        tabBarActiveBackgroundColor: colors.background,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 11,
          lineHeight: 16,
          fontWeight: '600',
        },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tab${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} color={focused ? 'link' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
