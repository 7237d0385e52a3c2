// What a background supplies. The window, weather and light are shared.

import type { Localized } from '../../../text/language';
import type { Ambience } from '../../ambience';
import type { Pool } from '../lightMap';
import type { Material } from '../materials';
import type { Painter } from '../painter';

export type Paint = (paint: Painter, ambience: Ambience) => void;

export interface WindowStyle {
  frame: Material;
  sill: Material;
  /** The middles of the glazing bars, from the glass's left and top edges. */
  uprights: readonly number[];
  rails: readonly number[];
}

export interface CurtainStyle {
  cloth: Material;
  /** Alternates with the cloth in level stripes. */
  stripe?: Material;
  tie: Material;
  rod: Material;
  hasValance?: boolean;
}

export interface Background {
  names: Localized;
  window: WindowStyle;
  curtains: CurtainStyle;
  /** Wall, ceiling and floor, out to the painter's edges. */
  paintShell: Paint;
  /** The land outside, over the sky, from the glass's top left corner. */
  paintView: Paint;
  /** Whatever hangs in front. Returns the pools of its built-in lights. */
  paintCharms: (paint: Painter, ambience: Ambience) => Pool[];
}
