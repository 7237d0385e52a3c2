// The simulate command, and the line reader that all dev commands share.

import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { INTERESTS } from '@pawchime/shared/personality/types';
import { z } from 'zod';
import { parseJsonLines } from '../../dev/commands/parseJsonLines';

const RUN = {
  seed: 1,
  start: '2027-04-10T00:00:00+08:00',
  timeZone: 'Asia/Taipei',
  hours: 2,
  cats: [{ name: 'A', personality: '', habits: 'Loves boxes' }],
};
const folder = mkdtempSync(join(tmpdir(), 'simulate-'));

afterAll(() => rmSync(folder, { recursive: true }));

function simulate(...runs: object[]) {
  const file = join(folder, 'runs.jsonl');
  writeFileSync(file, runs.map(run => JSON.stringify(run)).join('\n'));
  return spawnSync('npm', ['run', '-s', 'simulate', '--', file], {
    encoding: 'utf8',
  });
}

test('it prints the seconds spent on every pastime', () => {
  const [{ name, seconds }] = JSON.parse(simulate(RUN).stdout).cats;
  expect(name).toBe('A');
  expect(Object.keys(seconds)).toEqual([...INTERESTS, 'sleep', 'sprawl']);
  expect(seconds.box).toBeGreaterThan(1500);
  expect(seconds.box).toBeLessThanOrEqual(7200);
});

test('a bad line is named, and nothing runs', () => {
  const { status, stdout, stderr } = simulate(RUN, {
    ...RUN,
    timeZone: 'Mars/Olympus',
  });
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain('runs.jsonl:2: timeZone');
});

test('the reader takes a byte order mark, CRLF and blank lines, and counts them', () => {
  expect(parseJsonLines('\ufeff1\r\n\r\n2\r\n', 'in', z.number())).toEqual([
    1, 2,
  ]);
  expect(() => parseJsonLines('1\n\n{', 'in', z.number())).toThrow(
    'in:3: not valid JSON'
  );
});
