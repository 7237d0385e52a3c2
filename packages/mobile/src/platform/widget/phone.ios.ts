// An iPhone's home-screen widget.

import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import { AppState, Linking, PixelRatio } from 'react-native';
import { iosLayout } from './iosLayout';
import { createIosPictures } from './iosPictures';
import { createIosWidget } from './iosWidget';
import { WIDGET_NAME, type Widget } from './types';

export function createPhoneWidget(): Widget {
  return createIosWidget(
    createWidget(WIDGET_NAME, iosLayout),
    createIosPictures({ Directory, File }, widgetsDirectory, PixelRatio.get()),
    { AppState, Linking },
    randomUUID
  );
}
