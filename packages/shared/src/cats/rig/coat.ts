// A look's pattern, colours and markings, resolved to ramps for one facing.

import { colorOf } from '../../pixels/image';
import type { BodyMap } from '../art/bodyMaps';
import { FUR } from '../art/furColors';
import type { CatLook, Facing, Markings } from '../look';
import type { Grid } from './grid';
import {
  isWarm,
  lightness,
  mix,
  multiply,
  rampOf,
  WHITE,
  type Ramp,
} from './ramp';

/**
 * `.`, `2` and `3` are the look's colours; `l`, `m` and `n` step from the first
 * towards the second; `s` is the first a little lighter, `p` much paler.
 */
type Dye = '.' | '2' | '3' | 'l' | 'm' | 'n' | 's' | 'p';

/** Whatever a layout leaves out has the first colour. */
export interface CoatLayout {
  /** The second colour is fine stripes or spots, too small to shade or outline. */
  isTabby?: true;
  face?: Grid;
  nape?: Grid;
  body?: BodyMap;
  ears?: Dye;
  chest?: Dye;
  belly?: Dye;
  /** A dye a pixel from the toes up; the last one carries on. */
  leg?: string;
  /** A dye a pixel from the tip down; the last one carries on. */
  tail?: string;
}

export type MarkedPart = Exclude<
  keyof Markings,
  'leftEye' | 'rightEye' | 'notchedEar' | 'tail'
>;

export interface Coat {
  layout: CoatLayout;
  markings: Markings;
  /** Multiplies an offset across a map, to keep patches on their own side. */
  across: 1 | -1;
  dye(letter: string): Ramp;
  marking(part: MarkedPart): Ramp | undefined;
}

const OTHER_EAR = { none: 'none', left: 'right', right: 'left' } as const;

function withSidesSwapped(markings: Markings): Markings {
  return {
    ...markings,
    frontLeftPaw: markings.frontRightPaw,
    frontRightPaw: markings.frontLeftPaw,
    backLeftPaw: markings.backRightPaw,
    backRightPaw: markings.backLeftPaw,
    leftEye: markings.rightEye,
    rightEye: markings.leftEye,
    notchedEar: OTHER_EAR[markings.notchedEar],
  };
}

/** White on a coloured cat borrows that cat's outline, so the two read as one. */
function beside(main: Ramp, fur: Ramp): Ramp {
  if (lightness(fur.base) < 0.85) return fur;
  if (isWarm(main.base)) return { ...fur, outline: main.outline };
  return {
    ...fur,
    outline: main.isDark ? main.base : main.outline,
    shade: colorOf(FUR.silver),
  };
}

/** A tabby's outline stays darker than its stripes, or they would run together. */
function groundOf({ colors }: CatLook, { isTabby }: CoatLayout): Ramp {
  const ground = rampOf(colorOf(colors[0]));
  const stripe = rampOf(colorOf(colors[1]));
  return isTabby && lightness(stripe.base) < lightness(ground.outline) + 0.06
    ? { ...ground, outline: mix(ground.outline, stripe.outline, 0.7) }
    : ground;
}

function paleOf(main: Ramp): Ramp {
  if (main.isDark) return { ...rampOf(main.light), outline: main.outline };
  if (!isWarm(main.base))
    return beside(main, rampOf(mix(main.light, WHITE, 0.4)));
  const level = lightness(main.base);
  const pale = level > 0.9 ? FUR.white : level > 0.65 ? FUR.ivory : FUR.cream;
  return { ...rampOf(colorOf(pale)), outline: main.outline };
}

/**
 * Poses face left. A cat that faces right is drawn with its sides swapped and
 * then mirrored, which puts every marking back where it belongs.
 */
export function coatOf(
  look: CatLook,
  layout: CoatLayout,
  facing: Facing
): Coat {
  const main = groundOf(look, layout);
  const ramps = new Map<string, Ramp>();
  const furOf = (hex: string) => {
    const fur = ramps.get(hex) ?? beside(main, rampOf(colorOf(hex)));
    ramps.set(hex, fur);
    return fur;
  };
  const patch = furOf(look.colors[1]);
  const asMark = (fur: Ramp): Ramp =>
    layout.isTabby
      ? { ...main, shade: fur.base, base: fur.base, light: fur.base }
      : fur;
  // Starting from a deepened shade keeps blends of cream and brown from greying.
  const toasted = multiply(main.base, main.shade);
  const blend = (share: number) =>
    asMark(
      rampOf(
        mix(
          layout.isTabby ? main.base : mix(main.shade, toasted, share),
          patch.base,
          share
        )
      )
    );
  const dyes = new Map<string, Ramp>(
    Object.entries({
      '.': main,
      '2': asMark(patch),
      '3': furOf(look.colors[2]),
      l: blend(0.04),
      m: blend(0.3),
      n: blend(0.58),
      s: { ...main, base: mix(main.base, main.light, 0.6), shade: main.base },
      p: paleOf(main),
    } satisfies Record<Dye, Ramp>)
  );
  const markings =
    facing === 'left' ? look.markings : withSidesSwapped(look.markings);
  return {
    layout,
    markings,
    across: facing === 'left' ? 1 : -1,
    dye: letter => dyes.get(letter) ?? main,
    marking: part => {
      const hex = markings[part];
      return hex ? furOf(hex) : undefined;
    },
  };
}
