// Every screen, and what it is opened with.

import type { AlarmType } from '@pawchime/shared/alarms/alarm';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AboutRoutes } from '../screens/about/routes';
import type { CatRoutes } from '../screens/cats/routes';
import type { CollectionRoutes } from '../screens/collection/routes';
import type { FurnishingRoutes } from '../screens/furnishing/routes';
import type { RadioRoutes } from '../screens/radio/routes';

export type TabRoutes = Record<
  'Home' | 'LivingRoom' | 'Collection' | 'Settings',
  undefined
>;

export type Routes = AboutRoutes &
  CatRoutes &
  CollectionRoutes &
  FurnishingRoutes &
  RadioRoutes & {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    AlarmEditor:
      { alarmId?: string; type?: AlarmType; isRoundTrip?: boolean } | undefined;
    Alerts: undefined;
    Walk: undefined;
    WalkSummary: { walkId: string };
    Guidance: undefined;
    Stride: undefined;
    PocketCheck: undefined;
    WidgetCat: undefined;
    Backup: undefined;
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  // React Navigation types its hooks through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
