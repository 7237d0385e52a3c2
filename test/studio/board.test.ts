// The Pixel Board, driven by fingers: its tools, history and zoom.

import {
  createBoard,
  type Board,
} from '@pawchime/mobile/src/screens/board/board';
import {
  MAX_UNDO_STEPS,
  redo,
  undo,
} from '@pawchime/shared/cats/board/history';
import { nextZoom, WHOLE_BOARD } from '@pawchime/shared/cats/board/viewport';
import { EMPTY_DRAWING } from '@pawchime/shared/cats/drawing';
import { drawingSchema } from '@pawchime/shared/cats/look';
import fc from 'fast-check';

const SEEDED = { seed: 4, numRuns: 100 };

/** The middle of a cell while the whole board is in view. */
const over = ([x, y]: number[]) => ({ x: (x + 0.5) / 32, y: (y + 0.5) / 32 });
const drawingOf = (board: Board) => board.history.get().drawing;

function swipe(board: Board, first: number[], ...rest: number[][]) {
  board.press([over(first)]);
  for (const cell of rest) board.slide([over(cell)]);
  board.release();
}

function cellsOf(board: Board, digit = '0') {
  return [...drawingOf(board)].flatMap((cell, index) =>
    cell === digit ? [[index % 32, Math.floor(index / 32)]] : []
  );
}

const cellWithin = (min: number, max: number) =>
  fc.tuple(fc.integer({ min, max }), fc.integer({ min, max }));

test('a stroke with only two samples joins them with a thin, unbroken line', () => {
  fc.assert(
    fc.property(cellWithin(0, 31), cellWithin(0, 31), (from, to) => {
      const board = createBoard(EMPTY_DRAWING);
      swipe(board, from, to);
      const apart = (a: number[], b: number[]) =>
        Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]));
      const line = cellsOf(board).sort(
        (a, b) => apart(a, from) - apart(b, from)
      );
      expect([line[0], line.at(-1)]).toEqual([from, to]);
      expect(line).toHaveLength(apart(from, to) + 1);
      line
        .slice(1)
        .forEach((cell, index) => expect(apart(cell, line[index])).toBe(1));
    }),
    SEEDED
  );
});

test('a stroke that leaves the board neither wraps round nor smears the edge', () => {
  const board = createBoard(EMPTY_DRAWING);
  swipe(board, [30, 2], [40, 2], [40, 40], [5, 40], [5, 31]);
  expect(cellsOf(board)).toEqual([
    [30, 2],
    [31, 2],
    [5, 31],
  ]);
});

test('with the mirror on, every tool keeps the drawing symmetrical', () => {
  const stroke = fc.record({
    tool: fc.constantFrom('pencil', 'fill', 'eraser'),
    color: fc.nat(15),
    from: cellWithin(-4, 35),
    to: cellWithin(-4, 35),
  });
  fc.assert(
    fc.property(fc.array(stroke, { maxLength: 8 }), strokes => {
      const board = createBoard(EMPTY_DRAWING);
      board.isMirrored.set(true);
      for (const { tool, color, from, to } of strokes) {
        board.color.set(color);
        board.tool.set(tool);
        swipe(board, from, to);
      }
      const rows = drawingSchema.parse(drawingOf(board)).match(/.{32}/g);
      expect(rows.map(row => [...row].reverse().join(''))).toEqual([...rows]);
    }),
    SEEDED
  );
});

test('a diagonal line holds a fill in', () => {
  const board = createBoard(EMPTY_DRAWING);
  swipe(board, [2, 0], [0, 2]);
  board.tool.set('fill');
  board.chooseColor(15);
  swipe(board, [0, 0]);
  expect(cellsOf(board, 'f')).toEqual([
    [0, 0],
    [1, 0],
    [0, 1],
  ]);
});

test('the eraser clears cells, and choosing a colour picks the pencil up again', () => {
  const board = createBoard('0'.repeat(1024));
  board.tool.set('eraser');
  swipe(board, [3, 3], [4, 3]);
  board.chooseColor(1);
  swipe(board, [3, 3]);
  expect([cellsOf(board, '1'), cellsOf(board, '.')]).toEqual([
    [[3, 3]],
    [[4, 3]],
  ]);
});

test('undo and redo take a whole stroke, and a new stroke ends the redo', () => {
  const board = createBoard(EMPTY_DRAWING);
  const step = (move: typeof undo) =>
    board.history.set(move(board.history.get()));
  swipe(board, [0, 0], [4, 0], [4, 4]);
  swipe(board, [2, 0]);
  step(undo);
  expect(drawingOf(board)).toBe(EMPTY_DRAWING);
  step(undo);
  step(redo);
  expect(cellsOf(board)).toHaveLength(9);
  step(undo);
  swipe(board, [9, 9]);
  step(redo);
  expect(cellsOf(board)).toEqual([[9, 9]]);
});

test('a long sitting forgets only its oldest steps', () => {
  const board = createBoard(EMPTY_DRAWING);
  for (let dot = 0; dot < MAX_UNDO_STEPS + 3; dot++)
    swipe(board, [dot % 32, Math.floor(dot / 32)]);
  expect(board.history.get().past[0]).toBe('000'.padEnd(1024, '.'));
});

test('a pinch zooms about the fingers and leaves no paint', () => {
  const board = createBoard(EMPTY_DRAWING);
  board.press([{ x: 0.125, y: 0.25 }]);
  board.press([
    { x: 0.125, y: 0.25 },
    { x: 0.375, y: 0.25 },
  ]);
  board.slide([
    { x: 0, y: 0.25 },
    { x: 0.5, y: 0.25 },
  ]);
  board.slide([{ x: 0.9, y: 0.9 }]);
  board.release();
  expect(board.viewport.get()).toEqual({ x: 4, y: 4, span: 16 });
  expect(drawingOf(board)).toBe(EMPTY_DRAWING);
});

test('a zoomed board moves as far as its corner and is drawn on where it is touched', () => {
  const board = createBoard(EMPTY_DRAWING);
  board.viewport.set(nextZoom(WHOLE_BOARD));
  board.tool.set('move');
  swipe(board, [31, 31], [0, 0]);
  board.tool.set('pencil');
  swipe(board, [0, 31]);
  expect(cellsOf(board)).toEqual([[16, 31]]);
  expect(nextZoom(nextZoom(board.viewport.get()))).toEqual(WHOLE_BOARD);
});
