// The phone's pickers for a backup file.

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createPickedFiles } from './pickedFiles';
import type { BackupFiles } from './types';

export function createPhoneBackupFiles(): BackupFiles {
  return createPickedFiles({ Directory, File }, getDocumentAsync, Platform.OS);
}
