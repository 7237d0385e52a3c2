// Joinery that several backgrounds share: boards, beams, posts and doors.

import { PALETTE } from '../../../pixels/palette';
import { FLOOR_TOP, ROOM_WIDTH } from '../../geometry';
import { BRASS, GREEN, legendOf, type Material } from '../materials';
import { cycle, scatter, steps, type Painter } from '../painter';

const POST_WIDTH = 8;
const DOOR_WIDTH = 40;

const IVY_LEAF = `
  .sss.
  sllbs
  slbbs
  .sbs.
  ..s..`;

/** Floorboards from `top` to the bottom of the image. */
export function paintBoards(paint: Painter, top: number, boards: Material) {
  paint.band(top, paint.bottom - top, boards.base);
  for (const y of steps(top, paint.bottom, 8)) {
    for (const x of paint.across(64, cycle([0, 32, 16, 48], y / 8))) {
      if (scatter(x, y, 4) === 0) paint.rect(x, y, 64, 7, boards.shade);
      paint.rect(x, y, 1, 7, boards.edge);
      paint.rect(x + 1, y, 6 + scatter(x, y + 1, 22), 1, boards.light);
      const grainX = x + 8 + scatter(x, y + 2, 42);
      const grainY = y + 2 + scatter(x, y + 3, 3);
      const grain = scatter(x, y + 4, 2) ? boards.edge : boards.light;
      paint.rect(grainX, grainY, 3 + scatter(x, y + 5, 6), 1, grain);
    }
    paint.band(y + 7, 1, boards.edge);
  }
}

/** An eight-pixel timber across the room, with its shadow. */
export function paintBeam(paint: Painter, y: number, timber: Material): void {
  const { edge, shade, base, light } = timber;
  paint.moulding(y, [edge, light, base, base, base, base, shade, edge]);
  for (const x of paint.across(38, 9)) {
    paint.rect(x, y + 3 + scatter(x, y, 2), 8 + scatter(y, x, 9), 1, light);
  }
  paint.shadowBand(y + 8, 2);
}

/** Posts just outside the room, which show wide screens where it ends. */
export function paintPosts(paint: Painter, top: number, timber: Material) {
  for (const x of [-POST_WIDTH, ROOM_WIDTH]) {
    paint.shadow(x + POST_WIDTH, top, 2, FLOOR_TOP - top);
    paint.block(x, top, POST_WIDTH, FLOOR_TOP + 1 - top, timber);
  }
}

/** A panelled door beyond the right-hand post. */
export function paintDoor(paint: Painter, leaf: Material, frame: Material) {
  const door = paint.from(ROOM_WIDTH + POST_WIDTH + 6, 18);
  const height = FLOOR_TOP - 18;
  door.block(0, 0, DOOR_WIDTH, height, frame);
  door.block(3, 3, DOOR_WIDTH - 6, height - 3, leaf);
  door.box(9, 9, DOOR_WIDTH - 18, 22, PALETTE.sky[1], leaf.edge, 2);
  door.line(13, 20, 20, 13, PALETTE.cream[4]);
  door.box(9, 42, DOOR_WIDTH - 18, 21, leaf.base, leaf.shade);
  door.block(6, 34, 5, 5, BRASS, 1);
}

/** A strand of ivy hanging from the point. */
export function paintIvy(paint: Painter, x: number, y: number, length: number) {
  paint.rect(x, y, 1, length, GREEN.edge);
  steps(0, length, 4).forEach((down, index) => {
    paint.grid(x - (index % 2 ? 4 : 0), y + down, IVY_LEAF, legendOf(GREEN));
  });
}
