// Checks what the on-device model answered before a cat says it or acts on it.

import { z } from 'zod';
import { lineFault } from './rules/lineFault';
import type { SpeechReply, SpeechRequest } from './types';

const replySchema = z.object({ line: z.string().trim(), itemId: z.string() });

// Models tend to put speech in quotes, which a bubble has no use for.
const WHOLLY_QUOTED = /^["“「]([^"“”「」]*)["”」]$/;

/** Takes the reply as an object or as its JSON. Null means use a canned line. */
export function acceptReply(
  reply: unknown,
  request: SpeechRequest
): SpeechReply | null {
  const { data } = replySchema.safeParse(
    typeof reply === 'string' ? parseJson(reply) : reply
  );
  if (!data || !request.items.some(({ id }) => id === data.itemId)) return null;

  const line = data.line.replace(WHOLLY_QUOTED, '$1').trim();
  return lineFault(line, request) ? null : { line, itemId: data.itemId };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
