// What the dev commands share: reading their input and reporting a failure.

import { readFileSync } from 'node:fs';
import type { z } from 'zod';
import { parseJsonLines } from './parseJsonLines';

export function readJsonLines<T>(file: string, schema: z.ZodType<T>): T[] {
  return parseJsonLines(readFileSync(file, 'utf8'), file, schema);
}

/** Calls `main` with the command's arguments. If it fails, the exit code is 1. */
export function runCommand(
  main: (args: string[]) => void | Promise<void>
): void {
  Promise.resolve(process.argv.slice(2))
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : String(error));
      process.exitCode = 1;
    });
}
