// The room's measures in art pixels. Wall and floor carry on past its edges.

export const CELL = 16;
export const GRID_COLUMNS = 12;
export const GRID_ROWS = 10;

export const ROOM_WIDTH = GRID_COLUMNS * CELL;
export const ROOM_HEIGHT = 256;
/** Where the wall meets the floor: the top edge of row 0. */
export const FLOOR_TOP = 88;

/** The glass, in the same place on every background. */
export const WINDOW = { x: 24, y: 16, width: 64, height: 46 } as const;
/** The line that a cat on the window sill stands on. */
export const SILL_Y = 64;

export const BACKGROUND_IDS = ['tatami', 'cottage', 'seaside', 'loft'] as const;

export type BackgroundId = (typeof BACKGROUND_IDS)[number];
