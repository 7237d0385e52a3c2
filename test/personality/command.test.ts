// The personality command, and its score on model-written, model-labelled
// descriptions. The reader was tuned on them, so they only catch regressions.

import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Personality } from '@pawchime/shared/personality/types';
import { labelsOf } from './labels';

/** Labels under `either` count neither for nor against a reading. */
type Case = Personality & { either: string[] };

const CASES = join(__dirname, 'modelLabelled.jsonl');
const folder = mkdtempSync(join(tmpdir(), 'personality-'));

afterAll(() => rmSync(folder, { recursive: true }));

const run = (file: string) =>
  spawnSync('npm', ['run', '-s', 'personality', '--', file], {
    encoding: 'utf8',
  });

const parseLines = <T>(text: string): T[] =>
  text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

test('the model-labelled descriptions keep their F1', () => {
  const cases = parseLines<Case>(readFileSync(CASES, 'utf8'));
  const readings = parseLines<Personality>(run(CASES).stdout);
  expect(readings).toHaveLength(cases.length);
  let agreed = 0;
  let total = 0;
  cases.forEach((each, index) => {
    const wanted = labelsOf(each);
    const given = labelsOf(readings[index]).filter(
      label => !each.either.includes(label)
    );
    agreed += given.filter(label => wanted.includes(label)).length;
    total += wanted.length + given.length;
  });
  expect((2 * agreed) / total).toBeGreaterThanOrEqual(0.98);
});

test('a bad line is named by file and number, and nothing is printed', () => {
  const file = join(folder, 'cats.jsonl');
  writeFileSync(
    file,
    '{"personality":"Shy","habits":""}\n{"personality":"Shy"}\n'
  );
  const { status, stdout, stderr } = run(file);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain('cats.jsonl:2: habits');
});
