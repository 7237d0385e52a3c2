// The green gaps between the shops: a walled garden with a post box, and a
// pocket shrine with a drinks machine. Their trees show the season.

import { PALETTE } from '../pixels/palette';
import type { Ambience } from '../room/ambience';
import {
  GREEN,
  IRON,
  IVORY,
  lampColor,
  legendOf,
  material,
  STEEL,
  TEAL,
  type Material,
} from '../room/scenery/materials';
import {
  FOLIAGE,
  paintBush,
  paintLeaves,
  type Clump,
} from '../room/scenery/outdoors/foliage';
import { cycle, droop, steps, type Painter } from '../room/scenery/painter';
import { paintSeasonalProp } from './seasonalProps';
import { paintSnow } from './shops/parts';

const { amber, cream, ink, leaf, rose, sky, teal, wood } = PALETTE;

const VERMILION = material(rose[0], '#c04a42', '#e06048', '#f28c68');

const CROWN: readonly Clump[] = [
  [-2, -64, 12],
  [14, -59, 10],
  [-17, -56, 11],
  [23, -48, 8],
  [1, -52, 11],
  [-25, -45, 8],
  [13, -43, 8],
  [-12, -42, 7],
];

const POST_BOX = `
  ...eeeeee...
  .eellllbbee.
  ellbbbbbbbse
  eeeeeeeeeeee
  .elbbbbbbse.
  .eleeeeeese.
  .elekkkkese.
  .elbbbbbbse.
  .elwwwwwbse.
  .elbbbbbbse.
  .elwwwwwbse.
  .elbbwbbbse.
  .elbbwbbbse.
  .elbbbbbbse.
  .elbbbbbbse.
  .elbbbbbbse.
  ellbbbbbbsse
  eeeeeeeeeeee
  .gggggggggg.`;

const LUCKY_CAT = `
  ...ee.....ee..
  ...epeeeeepe..
  ...ewwwwwwwe..
  .eewwwwwwwwwe.
  ewewkkwwwkkwe.
  ewewwwwpwwwwe.
  ewepwwkwkwwpe.
  ewwewwwwwwwe..
  .ewwrrrrrrre..
  ..ewwwwywwwwe.
  ..ewwwwwweeee.
  ..ewwyyyewwse.
  ..ewwyryyeese.
  ..ewwyyyywsse.
  ..ewwsyyswwse.
  ...eeeeeeeee..`;

function paintTree(paint: Painter, { season }: Ambience): void {
  paint.taper(0, -44, [6, 8], 44, wood[0]);
  paint.taper(0, -44, [4, 6], 44, wood[1]);
  paint.rect(-2, -40, 1, 38, wood[2]);
  for (const thickness of [0, 1, 2]) {
    const bark = thickness === 2 ? wood[0] : wood[1];
    paint.line(-2, -30 + thickness, -14, -40 + thickness, bark);
    paint.line(2, -33 + thickness, 13, -41 + thickness, bark);
  }
  paintLeaves(paint, CROWN, FOLIAGE[season]);
}

/** Pruned into flat pads, which leave the skyline showing between them. */
function paintPine(paint: Painter, needles: Material): void {
  [wood[2], wood[1], wood[0]].forEach((bark, x) => {
    paint.line(x, 0, x + 3, -40, bark);
    paint.line(x + 3, -40, x - 2, -60, bark);
    paint.line(2, -43 + x, -10, -49 + x, bark);
  });
  paintBush(paint, -2, -62, needles);
  paintBush(paint, -13, -51, needles);
  paintBush(paint, 9, -38, needles);
}

function paintLanternString(paint: Painter, ambience: Ambience): void {
  const span = 56;
  paint.swag(0, 0, span, 5, wood[0]);
  for (const x of steps(7, span - 4, 10)) {
    const y = 1 + droop(x, span, 5);
    const [paper, lit] = cycle(
      [
        [rose[2], '#ff9e66'],
        [cream[4], amber[4]],
      ],
      x / 10
    );
    paint.box(
      x - 2,
      y,
      5,
      6,
      lampColor(ambience, paper, lit),
      lampColor(ambience, rose[1], amber[1]),
      1
    );
  }
}

function paintBench(paint: Painter): void {
  for (const x of [2, 20]) paint.rect(x, -13, 2, 13, ink[1]);
  paint.block(0, -14, 24, 4, TEAL);
  paint.block(0, -11, 24, 4, TEAL);
  paint.block(-1, -7, 26, 4, TEAL);
}

export function paintGarden(paint: Painter, ambience: Ambience): void {
  const hedge = ambience.season === 'winter' ? FOLIAGE.winter : GREEN;
  for (const x of [6, 46, 58]) paintBush(paint, x, -25, hedge);
  paintTree(paint.from(27, 0), ambience);
  paint.block(-1, -22, 66, 22, IVORY);
  for (const x of steps(-1, 60, 11)) paint.block(x, -7, 12, 7, STEEL, 1);
  paint.shadow(0, -20, 64, 2);
  paint.block(-1, -24, 66, 4, IRON);
  paintSnow(paint.from(0, -24), 64, ambience);
  paintLanternString(paint.from(0, -38), ambience);
  paint.grid(2, -15, POST_BOX, {
    ...legendOf(VERMILION),
    k: ink[0],
    w: cream[4],
    g: ink[3],
  });
  paintBench(paint.from(16, 4));
  paintSeasonalProp(paint.from(41, 4), ambience);
}

function paintDrinksMachine(paint: Painter, ambience: Ambience): void {
  const lit = (hex: string) => lampColor(ambience, hex, hex);
  paint.block(0, -29, 18, 29, TEAL, 1);
  paint.rect(2, -26, 14, 13, lampColor(ambience, sky[1], '#eafaf4'));
  [-24, -18].forEach((y, row) => {
    steps(3, 15, 3).forEach((x, column) => {
      const can = cycle(
        [rose[2], amber[2], leaf[2], teal[1]],
        column + row * 2
      );
      paint.rect(x + 1, y, 2, 4, lit(can));
    });
  });
  paint.rect(12, -11, 3, 2, lit(amber[3]));
  paint.rect(3, -11, 7, 2, cream[3]);
  paint.rect(3, -6, 12, 3, teal[0]);
  paintSnow(paint.from(0, -29), 18, ambience);
}

function paintGate(paint: Painter, ambience: Ambience): void {
  const lit = (hex: string) => lampColor(ambience, hex, hex);
  paint.grid(9, -20, LUCKY_CAT, {
    e: wood[1],
    k: ink[1],
    w: lit(cream[3]),
    s: lit(cream[1]),
    p: lit(rose[3]),
    r: lit(rose[1]),
    y: lit(amber[3]),
  });
  paint.block(7, -5, 18, 5, STEEL);
  for (const x of [3, 25]) {
    paint.block(x, -36, 4, 38, VERMILION);
    paint.rect(x, -2, 4, 4, ink[1]);
  }
  paint.block(0, -31, 32, 4, VERMILION);
  paint.block(-1, -38, 34, 4, VERMILION);
  paint.taper(16, -40, [40, 36], 2, ink[1]);
  paint.box(14, -35, 4, 6, amber[3], ink[1]);
  paintSnow(paint.from(-3, -40), 38, ambience);
}

export function paintShrine(paint: Painter, ambience: Ambience): void {
  const hedge = ambience.season === 'winter' ? FOLIAGE.winter : GREEN;
  paintPine(paint.from(40, 0), hedge);
  for (const x of steps(2, 64, 14)) {
    paintBush(paint, x + 5, -14, hedge);
    paintBush(paint, x, -6, hedge);
  }
  paintGate(paint.from(5, 0), ambience);
  paintDrinksMachine(paint.from(37, 3), ambience);
}
