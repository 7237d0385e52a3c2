// Music, tapes and sound effects.

export type Audio = object;
