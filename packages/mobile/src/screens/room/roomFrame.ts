// Fits the room to a screen. Wall and floor carry on to fill what is left.

import { ROOM_WIDTH } from '@pawchime/shared/room/geometry';
import type { Bounds } from '@pawchime/shared/room/scenery/painter';
import { pixelScale } from '../../helpers/pixelScale';

/** From the highest wall item to the shadow of a cat in the front row. */
const SHOWN = { top: 8, bottom: 252 };
/** Losing a sliver of each side is better than a whole size smaller. */
const NARROWEST = ROOM_WIDTH - 6;
/** Of the height to spare. The wall takes the rest, having more to look at. */
const FLOOR_SHARE = 0.12;

export interface RoomFrame {
  /** Points for each room pixel. */
  scale: number;
  /** The room pixels that the view shows, from its top left corner. */
  bounds: Bounds;
}

/** A view's size in points, and how much of its top and bottom is covered. */
export interface Viewport {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export function frameRoom({ width, height, top, bottom }: Viewport): RoomFrame {
  const shownRows = SHOWN.bottom - SHOWN.top;
  const clear = height - top - bottom;
  const scale = pixelScale(Math.min(width / NARROWEST, clear / shownRows));
  const spareRows = clear / scale - shownRows;
  return {
    scale,
    bounds: {
      x: Math.round((ROOM_WIDTH - width / scale) / 2),
      y: Math.round(SHOWN.top - top / scale - spareRows * (1 - FLOOR_SHARE)),
      width: Math.ceil(width / scale),
      height: Math.ceil(height / scale),
    },
  };
}
