// An Android phone's home-screen widget.

import { randomUUID } from 'expo-crypto';
import { AppState, Linking } from 'react-native';
import * as library from 'react-native-android-widget';
import { createAndroidWidget } from './androidWidget';
import type { Widget } from './types';

/** Registers the headless task, so call it while the entry point loads. */
export function createPhoneWidget(): Widget {
  return createAndroidWidget(library, { AppState, Linking }, randomUUID);
}
