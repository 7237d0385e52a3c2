// What the Pixel Board's pencil, eraser and fill do to a drawing.

import type { Point } from '../../pixels/image';
import { CAT_SIZE } from '../look';

interface Brush {
  /** An index into the board's colours; null erases. */
  color: number | null;
  /** Paints the other half of the board as well. */
  isMirrored: boolean;
}

const isOnBoard = ({ x, y }: Point) =>
  x >= 0 && y >= 0 && x < CAT_SIZE && y < CAT_SIZE;

const indexOf = ({ x, y }: Point) => y * CAT_SIZE + x;

function touchedBy({ isMirrored }: Brush, cell: Point): Point[] {
  const opposite = { x: CAT_SIZE - 1 - cell.x, y: cell.y };
  return (isMirrored ? [cell, opposite] : [cell]).filter(isOnBoard);
}

function painted(drawing: string, indices: number[], { color }: Brush): string {
  const paint = color?.toString(16) ?? '.';
  return indices.reduce(
    (cells, index) => cells.slice(0, index) + paint + cells.slice(index + 1),
    drawing
  );
}

/** Joins two cells without a gap. Either may lie off the board. */
export function drawLine(
  drawing: string,
  from: Point,
  to: Point,
  brush: Brush
): string {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const steps = Math.max(Math.abs(across), Math.abs(down), 1);
  const cells = Array.from({ length: steps + 1 }, (_, step) =>
    touchedBy(brush, {
      x: from.x + Math.round((across * step) / steps),
      y: from.y + Math.round((down * step) / steps),
    })
  );
  return painted(drawing, cells.flat().map(indexOf), brush);
}

/** Corners do not connect, so a diagonal pencil line holds the paint in. */
function patchAround(drawing: string, start: Point): number[] {
  const color = drawing[indexOf(start)];
  const patch = new Set<number>();
  const waiting = [start];
  for (let cell = waiting.pop(); cell; cell = waiting.pop()) {
    const index = indexOf(cell);
    if (!isOnBoard(cell) || patch.has(index) || drawing[index] !== color)
      continue;
    patch.add(index);
    const { x, y } = cell;
    waiting.push({ x: x - 1, y }, { x: x + 1, y });
    waiting.push({ x, y: y - 1 }, { x, y: y + 1 });
  }
  return [...patch];
}

export function fillPatch(drawing: string, at: Point, brush: Brush): string {
  const patches = touchedBy(brush, at).map(cell => patchAround(drawing, cell));
  return painted(drawing, patches.flat(), brush);
}
