// Draws an empty room: its background, the view, and the light of the hour.

import type { PixelImage } from '../../pixels/image';
import type { Ambience } from '../ambience';
import type { BackgroundId } from '../geometry';
import { BACKGROUNDS } from './backgrounds';
import { paintCurtains } from './curtains';
import type { Lighting } from './itemLight';
import type { Pool } from './lightMap';
import { paintNightLight } from './nightLight';
import { Painter, type Bounds } from './painter';
import { roomLight } from './roomLight';
import { SHELL, tagAll } from './tones';
import { paintSill, paintWindow } from './window';

interface BackdropOptions extends Lighting {
  /** In whole room pixels. It may reach past the room on every side. */
  bounds: Bounds;
}

/** The room before any light falls on it, with its pixels still tagged. */
export function drawUnlitRoom(
  backgroundId: BackgroundId,
  ambience: Ambience,
  bounds: Bounds
): { image: PixelImage; fixtures: Pool[] } {
  const background = BACKGROUNDS[backgroundId];
  const paint = new Painter(bounds);
  background.paintShell(paint, ambience);
  if (ambience.light === 'night') tagAll(paint.image, SHELL);
  paintWindow(paint, background, ambience);
  paintCurtains(paint, background.curtains, ambience);
  paintSill(paint, background.window);
  const fixtures = [
    ...background.paintCharms(paint, ambience),
    ...paintNightLight(paint, ambience),
  ];
  return { image: paint.image, fixtures };
}

export function drawBackdrop({
  backgroundId,
  ambience,
  bounds,
  lights,
}: BackdropOptions): PixelImage {
  const { image, fixtures } = drawUnlitRoom(backgroundId, ambience, bounds);
  const { window } = BACKGROUNDS[backgroundId];
  roomLight({ bounds, ambience, window, fixtures, lights }).applyTo(image);
  return image;
}
