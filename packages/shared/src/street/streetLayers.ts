// The back lane behind the Home and Walk screens, as parallax layers.

import { colorOf, hexOf, type PixelImage } from '../pixels/image';
import type { Ambience } from '../room/ambience';
import { skyOf } from '../room/scenery/outdoors/sky';
import { drawClouds, drawSky, drawSkyline, SKYLINE_TOP } from './distance';
import { TILE } from './geometry';
import { drawLane, laneTone } from './lane';
import { pavingOf } from './paving';

export const STREET_HEIGHT = TILE.height;
/** The line that cats walk on. */
export const STREET_GROUND_Y = 121;

export interface StreetLayer {
  /** Repeats sideways without a seam. */
  image: PixelImage;
  top: number;
  /** Pixels that the layer scrolls for each pixel walked. */
  speed: number;
}

let latest: { key: string; layers: StreetLayer[] } | undefined;

/** From back to front. The latest street is kept, since screens share it. */
export function streetLayers(ambience: Ambience): StreetLayer[] {
  const key = `${ambience.season} ${ambience.light} ${ambience.temperature}`;
  if (latest?.key === key) return latest.layers;
  const layers = [
    { image: drawSky(ambience), top: 0, speed: 0 },
    { image: drawClouds(ambience), top: 0, speed: 0.1 },
    { image: drawSkyline(ambience), top: SKYLINE_TOP, speed: 0.3 },
    { image: drawLane(ambience), top: 0, speed: 1 },
  ];
  latest = { key, layers };
  return layers;
}

/** The colour that carries the scene on upwards. */
export function streetSky(ambience: Ambience): string {
  return skyOf(ambience).bands[0];
}

/** The colour that carries the scene on downwards. */
export function streetGround(ambience: Ambience): string {
  return hexOf(laneTone(ambience)(colorOf(pavingOf(ambience).base)));
}
