// One sitting at the Pixel Board: what fingers do to the drawing and the view.
// It lives outside React, so no touch is lost between two renders.

import { record, startHistory } from '@pawchime/shared/cats/board/history';
import { drawLine, fillPatch } from '@pawchime/shared/cats/board/tools';
import {
  cellUnder,
  pointUnder,
  viewHolding,
  WHOLE_BOARD,
} from '@pawchime/shared/cats/board/viewport';
import type { Point } from '@pawchime/shared/pixels/image';
import { createSignal } from '../../helpers/signal';

export const TOOLS = ['pencil', 'fill', 'eraser', 'move'] as const;

export type Tool = (typeof TOOLS)[number];

/** Follows the fingers until they lift. */
type Follow = (first: Point, second?: Point) => void;

const between = (a: Point, b: Point) => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
});
const gap = (a: Point, b: Point) =>
  Math.max(Number.EPSILON, Math.hypot(a.x - b.x, a.y - b.y));

export function createBoard(drawing: string) {
  const history = createSignal(startHistory(drawing));
  /** The drawing with the stroke that is under way. */
  const stroke = createSignal<string | null>(null);
  const viewport = createSignal(WHOLE_BOARD);
  const tool = createSignal<Tool>('pencil');
  const color = createSignal(0);
  const isMirrored = createSignal(false);
  let follow: Follow | undefined;

  const replace = (next: string) => history.set(record(history.get(), next));

  function paint(start: Point): Follow {
    const brush = {
      color: tool.get() === 'eraser' ? null : color.get(),
      isMirrored: isMirrored.get(),
    };
    let last = cellUnder(viewport.get(), start);
    if (tool.get() === 'fill') {
      const filled = fillPatch(history.get().drawing, last, brush);
      return () => stroke.set(filled);
    }
    return touch => {
      const cell = cellUnder(viewport.get(), touch);
      const soFar = stroke.get() ?? history.get().drawing;
      stroke.set(drawLine(soFar, last, cell, brush));
      last = cell;
    };
  }

  function drag(start: Point): Follow {
    const { span } = viewport.get();
    const held = pointUnder(viewport.get(), start);
    return touch => viewport.set(viewHolding(held, touch, span));
  }

  function pinch(a: Point, b: Point): Follow {
    const held = pointUnder(viewport.get(), between(a, b));
    const cellsApart = viewport.get().span * gap(a, b);
    return (first, second) => {
      if (!second) return;
      const span = cellsApart / gap(first, second);
      viewport.set(viewHolding(held, between(first, second), span));
    };
  }

  return {
    history,
    stroke,
    viewport,
    tool,
    color,
    isMirrored,
    replace,

    chooseColor(index: number): void {
      color.set(index);
      if (tool.get() !== 'fill') tool.set('pencil');
    },

    /** Takes every finger that is down. A second one takes back the first one's paint. */
    press([first, second]: Point[]): void {
      if (!first) return;
      stroke.set(null);
      if (second) follow = pinch(first, second);
      else follow = tool.get() === 'move' ? drag(first) : paint(first);
      follow(first, second);
    },

    slide([first, second]: Point[]): void {
      if (first) follow?.(first, second);
    },

    release(): void {
      replace(stroke.get() ?? history.get().drawing);
      stroke.set(null);
      follow = undefined;
    },
  };
}

export type Board = ReturnType<typeof createBoard>;
