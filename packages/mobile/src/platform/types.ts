// Everything that the app needs from a phone. An entry point hands it in.

import type { Audio } from './audio/types';
import type { BackupFiles } from './backup/types';
import type { SqlConnection } from './database/types';
import type { LocationSource } from './location/types';
import type { Notifier } from './notifications/types';
import type { Permissions } from './permissions/types';
import type { Pocket } from './pocket/types';
import type { Radio } from './radio/types';
import type { SpeechModel } from './speech/types';
import type { SpriteFiles } from './sprites/types';
import type { StepSource } from './steps/types';
import type { Clock, System } from './system/types';
import type { Wrist } from './watch/types';
import type { Widget } from './widget/types';

export interface Platform {
  openDatabase(): Promise<SqlConnection>;
  clock: Clock;
  system: System;
  permissions: Permissions;
  steps: StepSource;
  location: LocationSource;
  notifier: Notifier;
  pocket: Pocket;
  sprites: SpriteFiles;
  speechModel: SpeechModel;
  audio: Audio;
  wrist: Wrist;
  radio: Radio;
  widget: Widget;
  backupFiles: BackupFiles;
}
