// What must be in order for an alarm to ring on a locked phone.

import type { KeepAlive } from './duty';

/** The gravest first, so that the first to fail is the one thing to change. */
export const POCKET_CHECKS = {
  service: ['steps', 'notifications', 'sound', 'volume', 'battery', 'running'],
  location: ['steps', 'notifications', 'location', 'running', 'sound', 'focus'],
} as const satisfies Record<KeepAlive, string[]>;

export type PocketCheck = (typeof POCKET_CHECKS)[KeepAlive][number];

/** The checks that only the system's own settings can put right. */
export const PHONE_SETTINGS = ['sound', 'volume', 'battery', 'focus'] as const;

export type PhoneSetting = (typeof PHONE_SETTINGS)[number];
