// How placed furniture gives light and takes it.

import type { PixelImage } from '../../pixels/image';
import type { Ambience } from '../ambience';
import { furnitureArt, type FurnitureArt } from '../furniture/art';
import { furnitureKind } from '../furniture/catalog';
import type { BackgroundId } from '../geometry';
import { footprint, type Placement } from '../layout';
import { BACKGROUNDS } from './backgrounds';
import { litFurniture } from './lighting';
import { roomLight, type Lamp } from './roomLight';
import { alphaOf, TONES, withAlpha } from './tones';

export interface Lighting {
  backgroundId: BackgroundId;
  ambience: Ambience;
  /** The lamps that are lit. Daylight outshines them. */
  lights: readonly Lamp[];
}

export function lampsOf(items: readonly Placement[]): Lamp[] {
  return items.flatMap(item => {
    const { light } = furnitureKind(item.catalogId);
    if (!light) return [];
    const { left, bottom } = footprint(item);
    return {
      x: left + light.x,
      y: bottom - light.lift,
      floorY: bottom,
      radius: light.radius,
    };
  });
}

/** A rug is part of the floor, so beams and pools of light cross it. */
function litRug(
  rug: PixelImage,
  x: number,
  y: number,
  { backgroundId, ambience, lights }: Lighting
): PixelImage {
  const lit = { ...rug, pixels: rug.pixels.slice() };
  const bounds = { x, y, width: rug.width, height: rug.height };
  const { window } = BACKGROUNDS[backgroundId];
  roomLight({
    bounds,
    ambience,
    window,
    fixtures: [],
    lights,
    sunTone: TONES.sunOnCloth,
  }).applyTo(lit);
  // Lighting leaves every pixel opaque, the rug's shadow too.
  const pixels = lit.pixels.map((color, index) =>
    withAlpha(color, alphaOf(rug.pixels[index] ?? color))
  );
  return { ...rug, pixels };
}

/** The item's layers in the room's light, with `left` and `top` in room pixels. */
export function litItemArt(
  item: Placement,
  lighting: Lighting,
  empty = false
): FurnitureArt {
  const art = furnitureArt(item.catalogId, { empty });
  const base = footprint(item);
  const left = base.left + art.left;
  const top = base.top + art.top;
  const middle = (base.left + base.right) / 2;
  const nearLamp = lighting.lights.some(
    lamp => Math.hypot(lamp.x - middle, lamp.floorY - base.bottom) < lamp.radius
  );
  const lit = (image: PixelImage) =>
    furnitureKind(item.catalogId).layer === 'rug'
      ? litRug(image, left, top, lighting)
      : litFurniture(image, lighting.ambience, nearLamp);
  return { back: lit(art.back), front: art.front && lit(art.front), left, top };
}
