// The widget's picture: a cat on the window seat, sitting or being petted.

import { catClip, catStill } from '../cats/catClip';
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

/** Where a cat sits on the cushion. */
const SEAT = { x: -16, y: -23, width: CAT_SIZE, height: CAT_SIZE };
const HEARTS_X = 5;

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

function missingCat(): PixelImage {
  const paint = new Painter({ ...SEAT, width: CAT_SIZE + 1 });
  const anyCat = { ...DEFAULT_LOOK, drawing: null, isAngel: false };
  const blank = colorOf(cream[4]);
  paint.stamp(
    recolored(catStill(anyCat), () => blank),
    SEAT.x,
    SEAT.y
  );
  outline(paint.image, cream[0]);
  paint.grid(-5, -10, QUESTION_MARK, { q: amber[1] });
  return paint.image;
}

/** With no cat, a blank one that is waiting to be made. */
export function widgetPicture(
  cat: CatAppearance | null,
  pose: WidgetPose,
  setting: Setting
): PixelImage {
  const paint = windowSeat(setting, !cat);
  const place = (image: PixelImage | undefined, x = SEAT.x) =>
    image && paint.stamp(image, x, SEAT.y);

  if (!cat) place(missingCat());
  else if (pose === 'sitting') place(catStill(cat));
  else {
    place(catClip(cat, 'petted').frames[pose]);
    place(EFFECTS.hearts.frames[pose + 2], HEARTS_X);
  }
  return paint.image;
}
