// What every card is built from.

import type { Picture } from '@pawchime/shared/watch/pictures';
import type { TFunction } from 'i18next';
import type { State } from '../../../db/state';
import type { Format } from '../../../i18n/format';

export interface Easel {
  state: State;
  t: TFunction;
  format: Format;
  /** The local date. */
  today: string;
  isMoving: boolean;
  /** A walk is open, but the locked phone may not follow it. */
  needsPhone: boolean;
  /** Lists the picture in the scene, and returns its sprite's id. */
  show(picture: Picture): string;
}

const LONGEST_NAME = 80;

/** One visible character can hold any number of accents, and a scene cannot. */
export function clipped(name: string): string {
  return [...name].slice(0, LONGEST_NAME).join('');
}
