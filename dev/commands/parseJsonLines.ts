// Reads text with one JSON value a line. It needs nothing from Node.

import type { z } from 'zod';

function parseLine<T>(line: string, where: string, schema: z.ZodType<T>): T {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (cause) {
    throw new Error(`${where}: not valid JSON`, { cause });
  }
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message
  );
  throw new Error(`${where}: ${problems.join('; ')}`);
}

/** A bad line throws an error that starts with `name:line`. */
export function parseJsonLines<T>(
  text: string,
  name: string,
  schema: z.ZodType<T>
): T[] {
  return text.split('\n').flatMap((rawLine, index) => {
    // Trimming also drops a byte order mark and a carriage return.
    const line = rawLine.trim();
    return line ? [parseLine(line, `${name}:${index + 1}`, schema)] : [];
  });
}
