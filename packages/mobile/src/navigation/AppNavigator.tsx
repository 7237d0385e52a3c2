// A native stack over the tabs, or onboarding until that is finished.

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useSignal, useStore } from '../hooks/useStore';
import { ABOUT_SCREENS } from '../screens/about/routes';
import AlarmEditorScreen from '../screens/alarms/AlarmEditorScreen';
import AlertsScreen from '../screens/alarms/AlertsScreen';
import BackupScreen from '../screens/backup/BackupScreen';
import { CAT_SCREENS } from '../screens/cats/routes';
import { COLLECTION_SCREENS } from '../screens/collection/routes';
import { FURNISHING_SCREENS } from '../screens/furnishing/routes';
import GuidanceScreen from '../screens/home/GuidanceScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import PocketCheckScreen from '../screens/pocket/PocketCheckScreen';
import { RADIO_SCREENS } from '../screens/radio/routes';
import StrideScreen from '../screens/settings/StrideScreen';
import WalkScreen from '../screens/walk/WalkScreen';
import WalkSummaryScreen from '../screens/walk/WalkSummaryScreen';
import WidgetCatScreen from '../screens/widget/WidgetCatScreen';
import { navigationRef } from './navigationRef';
import TabNavigator from './TabNavigator';
import type { Routes } from './types';

const Stack = createNativeStackNavigator<Routes>();

const SCREENS = {
  Tabs: TabNavigator,
  AlarmEditor: AlarmEditorScreen,
  Alerts: AlertsScreen,
  Walk: WalkScreen,
  WalkSummary: WalkSummaryScreen,
  Guidance: GuidanceScreen,
  Stride: StrideScreen,
  PocketCheck: PocketCheckScreen,
  WidgetCat: WidgetCatScreen,
  Backup: BackupScreen,
  ...ABOUT_SCREENS,
  ...CAT_SCREENS,
  ...COLLECTION_SCREENS,
  ...FURNISHING_SCREENS,
  ...RADIO_SCREENS,
} satisfies Record<Exclude<keyof Routes, 'Onboarding'>, unknown>;

export default function AppNavigator() {
  const { requestedScreen } = useServices();
  const { colors, isDark } = useTheme();
  const isOnboarded = useStore(state => state.settings.isOnboarded);
  const requested = useSignal(requestedScreen);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!requested || !isReady) return;
    if (isOnboarded)
      navigationRef.navigate(requested, undefined, { pop: true });
    requestedScreen.set(null);
  }, [requested, requestedScreen, isReady, isOnboarded]);

  const base = isDark ? DarkTheme : DefaultTheme;
  const { background, card, text, border, link: primary } = colors;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...base,
        colors: { ...base.colors, background, card, text, border, primary },
      }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        {Object.entries(
          isOnboarded ? SCREENS : { Onboarding: OnboardingScreen }
        ).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
