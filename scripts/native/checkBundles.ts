// Fails if a phone bundle holds tooling, is too large, or lacks a licence notice.

import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import shippedNotices from '../../packages/mobile/src/assets/licences.json';
import { noticesFor } from '../licences/notices';
import { exportBundles } from './bundles';
import { MOBILE } from './expo';

const TOOLING =
  /^\/(dev|test|bench|scripts)\/|node_modules\/(@pawchime\/dev|react-native-web|sql\.js)\//;
const ASSETS = join(MOBILE, 'src/assets');

function checkSize(name: string, bytes: number, limitMb: number): void {
  console.log(`${name}: ${(bytes / 1e6).toFixed(2)} MB`);
  assert(bytes < limitMb * 1e6, `${name} must be under ${limitMb} MB`);
}

const bundles = exportBundles();
for (const { platform, bytes, sources } of bundles) {
  assert(
    sources.includes('/packages/mobile/index.ts'),
    `The ${platform} bundle lacks the entry point`
  );
  assert.deepEqual(
    sources.filter(source => TOOLING.test(source)),
    []
  );
  checkSize(`The ${platform} bundle`, bytes, 6);
}
checkSize(
  'The assets',
  readdirSync(ASSETS, { recursive: true, encoding: 'utf8' }).reduce(
    (sum, file) => sum + statSync(join(ASSETS, file)).size,
    0
  ),
  25
);
assert.deepEqual(
  shippedNotices,
  noticesFor(bundles),
  'Run npm run assets:licences'
);
