// The libraries that both systems' essential adapters are built on.

import * as notifee from '@notifee/react-native';
import * as crypto from 'expo-crypto';
import * as localization from 'expo-localization';
import * as sqlite from 'expo-sqlite';
import { AppState, Linking } from 'react-native';

export const LIBRARIES = {
  notifee,
  crypto,
  localization,
  sqlite,
  appState: AppState,
  linking: Linking,
};
