// How each kind of note sounds and feels on Android.

import type { AndroidImportance } from '@notifee/react-native';
import { CHANNEL_SOUNDS, type NoteChannel } from './types';

// A channel's sound and vibration are fixed once it exists. Raise this to change them.
const VERSION = 1;

const DEFAULT: AndroidImportance.DEFAULT = 3;
const HEADS_UP: AndroidImportance.HIGH = 4;

/** Milliseconds off and on, in turn. */
const VIBRATIONS: Record<NoteChannel, number[]> = {
  alarm: [0, 500, 200, 500, 200, 900],
  meeting: [0, 90, 110, 90],
  quarter: [0, 70],
  notice: [0, 200],
};

export function androidChannel(channel: NoteChannel) {
  const isAlarm = channel === 'alarm';
  return {
    id: `${channel}.${VERSION}`,
    importance: isAlarm ? HEADS_UP : DEFAULT,
    sound: CHANNEL_SOUNDS[channel],
    usesAlarmVolume: isAlarm,
    vibration: VIBRATIONS[channel],
  };
}
