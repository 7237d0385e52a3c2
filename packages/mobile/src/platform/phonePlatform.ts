// A real phone: every adapter, each on its own library.

import { createPhoneAudio } from './audio/phone';
import { createPhoneBackupFiles } from './backup/phone';
import { createPhoneEssentials } from './essentials/phone';
import { createPhoneRadio } from './radio/phone';
import { createPhoneSpeechModel } from './speech/phone';
import { createPhoneSpriteFiles } from './sprites/phone';
import type { Platform } from './types';
import { createPhoneWrist } from './watch/phone';
import { createPhoneWidget } from './widget/phone';

/** Call it as the bundle loads, because adapters register headless tasks. */
export function createPhonePlatform(): Platform {
  return {
    ...createPhoneEssentials(),
    sprites: createPhoneSpriteFiles(),
    speechModel: createPhoneSpeechModel(),
    audio: createPhoneAudio(),
    wrist: createPhoneWrist(),
    radio: createPhoneRadio(),
    widget: createPhoneWidget(),
    backupFiles: createPhoneBackupFiles(),
  };
}
