// Undo and redo on the Pixel Board, a whole stroke at a time.

export const MAX_UNDO_STEPS = 500;

interface History {
  past: readonly string[];
  drawing: string;
  future: readonly string[];
}

export function startHistory(drawing: string): History {
  return { past: [], drawing, future: [] };
}

/** A stroke that changed nothing is not a step. */
export function record(history: History, drawing: string): History {
  if (drawing === history.drawing) return history;
  const past = [...history.past, history.drawing].slice(-MAX_UNDO_STEPS);
  return { past, drawing, future: [] };
}

export function undo(history: History): History {
  const drawing = history.past.at(-1);
  if (drawing === undefined) return history;
  const future = [history.drawing, ...history.future];
  return { past: history.past.slice(0, -1), drawing, future };
}

export function redo(history: History): History {
  const [drawing, ...future] = history.future;
  if (drawing === undefined) return history;
  return { past: [...history.past, history.drawing], drawing, future };
}
