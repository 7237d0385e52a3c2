// The part of the Pixel Board that is in view. A `touch` is a place in that
// view, from 0 to 1 each way; everything else is measured in cells.

import type { Point } from '../../pixels/image';
import { CAT_SIZE } from '../look';
import { clamp } from '../rig/grid';

interface Viewport extends Point {
  /** The cells along each side. */
  span: number;
}

export const WHOLE_BOARD: Viewport = { x: 0, y: 0, span: CAT_SIZE };
export const CLOSEST_SPAN = 8;

const MIDDLE = { x: 0.5, y: 0.5 };

export function pointUnder({ x, y, span }: Viewport, touch: Point): Point {
  return { x: x + touch.x * span, y: y + touch.y * span };
}

export function cellUnder(viewport: Viewport, touch: Point): Point {
  const { x, y } = pointUnder(viewport, touch);
  return { x: Math.floor(x), y: Math.floor(y) };
}

/** Puts `point` under `touch`, as far as the board's edges allow. */
export function viewHolding(
  point: Point,
  touch: Point,
  wantedSpan: number
): Viewport {
  const span = clamp(wantedSpan, CLOSEST_SPAN, CAT_SIZE);
  return {
    x: clamp(point.x - touch.x * span, 0, CAT_SIZE - span),
    y: clamp(point.y - touch.y * span, 0, CAT_SIZE - span),
    span,
  };
}

/** Twice as close, and from the closest back to the whole board. */
export function nextZoom(viewport: Viewport): Viewport {
  return viewport.span === CLOSEST_SPAN
    ? WHOLE_BOARD
    : viewHolding(pointUnder(viewport, MIDDLE), MIDDLE, viewport.span / 2);
}
