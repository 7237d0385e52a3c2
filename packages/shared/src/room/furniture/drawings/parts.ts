// Pieces and textures that several items are built from.

import { PALETTE } from '../../../pixels/palette';
import {
  CORAL,
  GREEN,
  HONEY,
  INDIGO,
  IVORY,
  SISAL,
  WALNUT,
  type Material,
} from '../painting/materials';
import type { Painter } from '../painting/painter';
import { box, oval, type Shape } from '../painting/shape';

const { cream, wood } = PALETTE;

export function gingham(
  paint: Painter,
  cloth: Shape,
  pale: string,
  deep: string
): void {
  const stripesAt = (x: number, y: number) =>
    (Math.floor(x / 2) % 2) + (Math.floor(y / 2) % 2);
  paint.fill(cloth, cream[4]);
  paint.fill(
    cloth.where((x, y) => stripesAt(x, y) === 1),
    pale
  );
  paint.fill(
    cloth.where((x, y) => stripesAt(x, y) === 2),
    deep
  );
}

export function wicker(paint: Painter, basket: Shape): void {
  paint.solid(basket, WALNUT);
  const strands = basket.where((x, y) => (x + Math.floor(y / 2) * 2) % 4 < 3);
  paint.lighten(strands);
  paint.lighten(strands.where((_, y) => y % 2 === 0));
}

export function sisalPost(
  paint: Painter,
  left: number,
  top: number,
  width: number,
  height: number
): void {
  const post = box(left, top, width, height);
  paint.solid(post, SISAL);
  paint.fill(
    post.where((x, y) => (y + Math.floor((x - left) / 3)) % 3 === 0),
    wood[4]
  );
  paint.darken(box(left + width - 1, top, 1, height));
}

/** Books standing side by side on the line `shelfY`. */
export function books(
  paint: Painter,
  left: number,
  shelfY: number,
  heights: readonly number[]
): void {
  const covers = [INDIGO, CORAL, HONEY, GREEN, IVORY];
  let x = left;
  heights.forEach((height, index) => {
    const width = index % 2 ? 2 : 3;
    const top = shelfY - height;
    // The row's position picks its first cover, so no two shelves match.
    const cover = covers[(index + left + shelfY) % covers.length] ?? INDIGO;
    paint.solid(box(x, top, width, height), cover);
    paint.fill(box(x, top + 2, width, 1), cream[3]);
    if (height > 8) paint.fill(box(x, shelfY - 3, width, 1), cream[3]);
    x += width + 1;
  });
}

/** The dark inside of an open shelf. */
export function cubby(paint: Painter, opening: Shape): void {
  paint.fill(opening, wood[0]);
  paint.fill(opening.within(opening.moved(2, 3)), wood[1]);
}

export function ball(
  paint: Painter,
  x: number,
  y: number,
  material: Material
): void {
  paint.solid(oval(x, y, 5, 5), material);
  paint.fill(box(x + 1, y + 1, 1, 1), cream[4]);
}
