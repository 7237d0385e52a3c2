// Kinds of tail. A pose gives the line; the kind gives its length and bulk.

export interface TailKind {
  /** The share of the pose's line that the tail covers. */
  reach: number;
  /** Brush sizes, spread evenly from root to tip. */
  widths: readonly number[];
}

export const TAILS = {
  plain: { reach: 1, widths: [3] },
  thick: { reach: 0.95, widths: [3, 4, 4] },
  stubby: { reach: 0.7, widths: [4] },
  tapered: { reach: 1, widths: [3, 3, 2] },
  whip: { reach: 1, widths: [2] },
  // The uneven widths leave locks of fur along its edge.
  plume: { reach: 1, widths: [3, 4, 4, 6, 4, 5, 6, 4, 5, 6, 4] },
  bob: { reach: 0.25, widths: [3, 5] },
} satisfies Record<string, TailKind>;

export type TailId = keyof typeof TAILS;
