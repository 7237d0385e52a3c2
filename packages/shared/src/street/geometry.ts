// The street's measures in art pixels.

/** Every layer repeats at this width. */
export const TILE = { x: 0, y: 0, width: 384, height: 128 } as const;
/** The line that the shops stand on. */
export const PAVEMENT_Y = 94;
