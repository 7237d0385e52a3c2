// The phone app's files, read as text.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const MOBILE = 'packages/mobile';

export const read = file => readFileSync(join(MOBILE, file), 'utf8');

export const filesIn = (folder, pattern) =>
  readdirSync(join(MOBILE, folder), { recursive: true })
    .filter(file => pattern.test(file) && !/\bbuild\b./.test(file))
    .map(file => join(folder, file));

export const textOf = (folder, pattern) =>
  filesIn(folder, pattern).map(read).join('\n');

/** The distinct first groups of every match, sorted. */
export const found = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
