// Text grids as lists of lettered cells, and the ways a build reshapes them.

import { gridRows, type Point } from '../../pixels/image';

export interface Cell extends Point {
  letter: string;
  /** Nothing lies above it, so it catches the rim light. */
  isTop: boolean;
}

export interface Grid {
  rows: readonly string[];
  width: number;
  height: number;
  cells: readonly Cell[];
  /** The first filled row of each column. */
  tops: readonly number[];
}

function fromRows(rows: readonly string[]): Grid {
  const cells: Cell[] = [];
  const tops: number[] = [];
  rows.forEach((row, y) => {
    for (let x = 0; x < row.length; x++) {
      const letter = row.charAt(x);
      const isTop = y === 0 || rows[y - 1]?.charAt(x) === '.';
      if (letter === '.') continue;
      cells.push({ x, y, letter, isTop });
      tops[x] ??= y;
    }
  });
  return {
    rows,
    width: rows[0]?.length ?? 0,
    height: rows.length,
    cells,
    tops,
  };
}

/** A template tag. Ragged rows throw, so a slip in the art fails on import. */
export function grid([text = '']: TemplateStringsArray): Grid {
  const parsed = fromRows(gridRows(text));
  if (parsed.rows.some(row => row.length !== parsed.width)) {
    throw new Error(`The rows of this grid differ in length:${text}`);
  }
  return parsed;
}

export function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}

/** Beyond its edges a grid repeats its outermost letters. */
export function letterAt(
  { rows, width, height }: Grid,
  x: number,
  y: number
): string {
  return rows[clamp(y, 0, height - 1)]?.charAt(clamp(x, 0, width - 1)) ?? '.';
}

const variants = new WeakMap<Grid, Map<string, Grid>>();

/** Every frame asks for the same few reshapings, so each is made once. */
function variant(source: Grid, name: string, reshape: () => string[]): Grid {
  const known = variants.get(source) ?? new Map<string, Grid>();
  const reshaped = known.get(name) ?? fromRows(reshape());
  variants.set(source, known.set(name, reshaped));
  return reshaped;
}

/** Repeats row `y`, or cuts rows from there down when `extra` is negative. */
export function heightened(source: Grid, y: number, extra: number): Grid {
  return variant(source, `rows ${y} ${extra}`, () => [
    ...source.rows.slice(0, y),
    ...Array<string>(Math.max(0, extra)).fill(source.rows[y] ?? ''),
    ...source.rows.slice(y + Math.max(0, -extra)),
  ]);
}

/** Repeats or cuts `extra` columns on each side, `inset` from the edge. */
export function widened(source: Grid, inset: number, extra: number): Grid {
  return variant(source, `columns ${inset} ${extra}`, () => {
    const cut = Math.max(0, -extra);
    const added = Math.max(0, extra);
    const right = source.width - inset;
    return source.rows.map(
      row =>
        row.slice(0, inset) +
        row.charAt(inset).repeat(added) +
        row.slice(inset + cut, right - cut) +
        row.charAt(right - 1).repeat(added) +
        row.slice(right)
    );
  });
}
