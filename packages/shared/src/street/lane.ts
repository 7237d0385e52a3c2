// The nearest layer: a row of shops and gardens under overhead wires.

import { stamp, type PixelImage } from '../pixels/image';
import { PALETTE } from '../pixels/palette';
import type { Ambience } from '../room/ambience';
import { LightMap, LAMP_RINGS, type Pool } from '../room/scenery/lightMap';
import { lampColor, lightsAreOn, STEEL } from '../room/scenery/materials';
import { droop, Painter, steps } from '../room/scenery/painter';
import { applyTones, TONES, type Tone } from '../room/scenery/tones';
import { paintGarden, paintShrine } from './gardens';
import { PAVEMENT_Y, TILE } from './geometry';
import { paintPaving } from './paving';
import { paintBakery } from './shops/bakery';
import { paintFishmonger } from './shops/fishmonger';
import { paintNoodleShop } from './shops/noodleShop';
import { paintTeaShop } from './shops/teaShop';

const { amber, cream, ink, teal, wood } = PALETTE;

/** Gardens come first, so that trees stand behind the neighbouring eaves. */
const GARDENS = [
  { x: 70, paintPlot: paintGarden },
  { x: 262, paintPlot: paintShrine },
];
const SHOPS = [
  { x: 4, paintPlot: paintNoodleShop },
  { x: 200, paintPlot: paintTeaShop },
  { x: 134, paintPlot: paintFishmonger },
  { x: 324, paintPlot: paintBakery },
];
/** The top of the awnings. At night everything under it is lit. */
const SHOPFRONT_TOP = PAVEMENT_Y - 39;

/** The middle and reach of each patch of light at night. */
const GLOWS = [
  { x: 37, radius: 42 },
  { x: 112, radius: 24 },
  { x: 166, radius: 38 },
  { x: 224, radius: 36 },
  { x: 312, radius: 18 },
  { x: 350, radius: 33 },
];

const POLE_X = 126;
const WIRE_SPAN = TILE.width / 2;
const WIRE_SAG = 6;

const SPARROW = `
  .bb...
  ykbb..
  .wbbbb
  .wwbb.`;

const newLayer = () => new Painter(TILE).from(0, PAVEMENT_Y);

export function laneTone({ light }: Ambience): Tone {
  return light === 'night' ? TONES.nightGlow : TONES[light];
}

function paintPole(paint: Painter, ambience: Ambience): void {
  paint.block(-2, -90, 5, 94, STEEL);
  for (const y of [-86, -80]) {
    paint.rect(-7, y, 15, 2, ink[2]);
    for (const x of [-6, 5]) paint.rect(x, y - 2, 2, 2, cream[4]);
  }
  paint.block(2, -75, 8, 11, STEEL, 1);
  paint.rect(-1, -12, 3, 13, amber[3]);
  for (const y of steps(-11, 0, 4)) paint.rect(-1, y, 3, 2, ink[1]);
  paint.rect(-1, -32, 3, 10, teal[1]);
  for (const y of steps(-30, -23, 2)) paint.dot(0, y, cream[4]);
  paint.line(-2, -44, -10, -48, ink[2]);
  paint.rounded(-15, -46, 6, 4, lampColor(ambience, cream[4]));
  paint.taper(-12, -48, [4, 10], 3, teal[0]);
}

function paintWires(paint: Painter, { light }: Ambience): void {
  paint.swag(0, -87, WIRE_SPAN, WIRE_SAG, ink[2]);
  paint.swag(0, -81, WIRE_SPAN, WIRE_SAG, ink[3]);
  if (light === 'night') return;
  for (const x of [34, 42]) {
    const y = -91 + droop(x + 3, WIRE_SPAN, WIRE_SAG);
    paint.grid(x, y, SPARROW, {
      b: wood[2],
      k: ink[0],
      y: amber[2],
      w: cream[3],
    });
  }
}

function nightPools(): Pool[] {
  const top = PAVEMENT_Y;
  return GLOWS.flatMap(({ x: middle, radius }) =>
    [middle - TILE.width, middle, middle + TILE.width].flatMap(x => [
      { x, y: top + 5, radiusX: radius * 1.25, radiusY: 27, top },
    ])
  );
}

function drawGround(ambience: Ambience): PixelImage {
  const paint = newLayer();
  paintPaving(paint, ambience);
  const light = new LightMap(TILE, laneTone(ambience));
  if (ambience.light === 'night') light.lightPools(nightPools(), LAMP_RINGS);
  light.applyTo(paint.image);
  return paint.image;
}

function drawShops(ambience: Ambience): PixelImage {
  const paint = newLayer();
  for (const { x, paintPlot } of SHOPS) paintPlot(paint.from(x, 0), ambience);
  const isNight = ambience.light === 'night';
  const light = new LightMap(
    TILE,
    isNight ? TONES.starlit : TONES[ambience.light]
  );
  for (const y of lightsAreOn(ambience)
    ? steps(SHOPFRONT_TOP, TILE.height, 1)
    : []) {
    light.lightRow(y, 0, TILE.width, TONES.furnitureLit);
  }
  light.applyTo(paint.image);
  return paint.image;
}

/** Gardens and poles are lit whole, by the lanterns among them. */
function drawRoadside(
  { light }: Ambience,
  paintAll: (paint: Painter) => void
): PixelImage {
  const paint = newLayer();
  paintAll(paint);
  applyTones(paint.image, [
    light === 'night' ? TONES.lanternLit : TONES[light],
  ]);
  return paint.image;
}

export function drawLane(ambience: Ambience): PixelImage {
  const gardens = drawRoadside(ambience, paint => {
    for (const x of paint.across(WIRE_SPAN, POLE_X)) {
      paintWires(paint.from(x, 0), ambience);
    }
    for (const { x, paintPlot } of GARDENS) {
      paintPlot(paint.from(x, 0), ambience);
    }
  });
  const poles = drawRoadside(ambience, paint => {
    for (const x of paint.across(WIRE_SPAN, POLE_X)) {
      paintPole(paint.from(x, 0), ambience);
    }
  });
  const lane = drawGround(ambience);
  for (const layer of [gardens, drawShops(ambience), poles]) {
    stamp(lane, layer, 0, 0);
  }
  return lane;
}
