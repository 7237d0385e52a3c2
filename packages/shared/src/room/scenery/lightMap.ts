// Records which tone falls on each pixel of a scene, then applies them all.

import type { PixelImage } from '../../pixels/image';
import type { Bounds } from './painter';
import { applyTones, TONES, type Tone } from './tones';

/** An ellipse of lamplight, cut off above `top` and from `bottom` down. */
export interface Pool {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  top?: number;
  bottom?: number;
  /** How many rings it has, where a light is too faint for all of them. */
  strength?: number;
}

/** From the outside in; `reach` is a share of the pool's radius. */
export type Rings = readonly { tone: Tone; reach: number }[];

export const LAMP_RINGS: Rings = [
  { tone: TONES.lampFar, reach: 1 },
  { tone: TONES.lampNear, reach: 0.74 },
  { tone: TONES.lampCore, reach: 0.46 },
];

export class LightMap {
  private readonly bounds: Bounds;
  private readonly zones: Uint8Array;
  private readonly tones: Tone[];

  constructor(bounds: Bounds, ambient: Tone) {
    this.bounds = bounds;
    this.zones = new Uint8Array(bounds.width * bounds.height);
    this.tones = [ambient];
  }

  lightRow(y: number, fromX: number, toX: number, tone: Tone): void {
    const { x: left, y: top, width, height } = this.bounds;
    const from = Math.max(0, Math.round(fromX) - left);
    const to = Math.min(width, Math.round(toX) - left);
    if (y < top || y >= top + height || from >= to) return;
    if (!this.tones.includes(tone)) this.tones.push(tone);
    const start = (y - top) * width;
    this.zones.fill(this.tones.indexOf(tone), start + from, start + to);
  }

  /** Ring by ring, so that neighbouring pools merge. */
  lightPools(pools: readonly Pool[], rings: Rings, firstRing = 0): void {
    rings.forEach(({ tone, reach }, ring) => {
      if (ring < firstRing) return;
      for (const pool of pools) {
        if (ring < (pool.strength ?? rings.length))
          this.lightRing(pool, reach, tone);
      }
    });
  }

  private lightRing(pool: Pool, reach: number, tone: Tone): void {
    const { top = -Infinity, bottom = Infinity } = pool;
    const radiusX = pool.radiusX * reach;
    const radiusY = pool.radiusY * reach;
    // Combing alternate rows softens the edge like a dither, at a fraction
    // of a dither's rectangles.
    const comb = radiusX < 20 ? 0 : Math.ceil(radiusX / 60);
    const last = Math.min(bottom, pool.y + radiusY);
    for (let y = Math.max(top, Math.floor(pool.y - radiusY)); y < last; y++) {
      const rise = (y + 0.5 - pool.y) / radiusY;
      if (Math.abs(rise) >= 1) continue;
      const half = radiusX * Math.sqrt(1 - rise ** 2) + (y & 1 ? comb : -comb);
      this.lightRow(y, pool.x - half, pool.x + half, tone);
    }
  }

  applyTo(image: PixelImage): void {
    applyTones(image, this.tones, this.zones);
  }
}
