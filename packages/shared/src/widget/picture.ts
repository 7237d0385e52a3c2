// The cat on the widget, sitting or being petted, and the whole picture.

import { catClip } from '../cats/catClip';
import { CAT_SIZE, type CatAppearance } from '../cats/look';
import { DEFAULT_LOOK } from '../cats/swatches';
import { colorOf, recolored, type PixelImage } from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import { outline } from '../pixels/shapes';
import { EFFECTS } from '../room/scenery/effects';
import { Painter } from '../room/scenery/painter';
import { windowSeat, type Setting } from './windowSeat';

const { amber, cream } = PALETTE;

/** Frames of the petted clip. A launcher redraws slowly, so they are few and long. */
export const PET_POSES = [0, 1, 2, 3] as const;
export const PET_POSE_MS = 350;

export type WidgetPose = 'sitting' | (typeof PET_POSES)[number];

/** The part of the window seat that the cat and its hearts can cover. */
export const FIGURE_BOUNDS = { x: -23, y: -23, width: 46, height: 32 };

const CAT_X = -CAT_SIZE / 2;

const QUESTION_MARK = `
  .qqqq.
  qq..qq
  qq..qq
  ...qq.
  ..qq..
  ..qq..
  ......
  ..qq..
  ..qq..`;

function paintMissingCat(paint: Painter): void {
  const anyCat = { ...DEFAULT_LOOK, drawing: null, isAngel: false };
  const [frame] = catClip(anyCat, 'sit').frames;
  if (!frame) return;
  const blank = colorOf(cream[4]);
  paint.stamp(
    recolored(frame, () => blank),
    CAT_X,
    paint.top
  );
  outline(paint.image, cream[0]);
  paint.grid(-5, -10, QUESTION_MARK, { q: amber[1] });
}

/** With no cat, a blank one that is waiting to be made. */
export function widgetFigure(
  cat: CatAppearance | null,
  pose: WidgetPose
): PixelImage {
  const paint = new Painter(FIGURE_BOUNDS);
  const place = (image: PixelImage | undefined, x: number) =>
    image && paint.stamp(image, x, paint.top);

  if (!cat) paintMissingCat(paint);
  else if (pose === 'sitting') place(catClip(cat, 'sit').frames[0], CAT_X);
  else {
    place(catClip(cat, 'petted').frames[pose], CAT_X);
    place(EFFECTS.hearts.frames[pose + 2], 5);
  }
  return paint.image;
}

export function widgetPicture(
  cat: CatAppearance | null,
  pose: WidgetPose,
  setting: Setting
): PixelImage {
  const paint = windowSeat(setting, !cat);
  paint.stamp(widgetFigure(cat, pose), FIGURE_BOUNDS.x, FIGURE_BOUNDS.y);
  return paint.image;
}
