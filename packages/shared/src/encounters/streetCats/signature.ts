// Haptic signatures: the rhythm by which a wrist knows who has turned up.

export interface Beat {
  strength: 'light' | 'strong';
  /** The rest after this beat. */
  gapMs: number;
}

// A walking wrist can tell two gaps apart when they differ this much.
const QUICK_GAP_MS = 200;
const SLOW_GAP_MS = 600;

/** `o` is a light beat and `O` a strong one. A space makes the gap slow. */
export function signatureOf(rhythm: string): Beat[] {
  return (rhythm.match(/[oO] ?/g) ?? []).map(mark => ({
    strength: mark.startsWith('O') ? 'strong' : 'light',
    gapMs: mark.endsWith(' ') ? SLOW_GAP_MS : QUICK_GAP_MS,
  }));
}

export function isSlow({ gapMs }: Beat): boolean {
  return gapMs === SLOW_GAP_MS;
}
