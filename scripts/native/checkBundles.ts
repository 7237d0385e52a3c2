// Fails if a phone bundle holds tooling or lacks a licence notice, or if the
// assets are too large.

import assert from 'node:assert/strict';
import shippedNotices from '../../packages/mobile/src/assets/licences.json';
import { noticesFor } from '../licences/notices';
import { assetBytes, exportBundles } from './bundles';

const TOOLING =
  /^\/(dev|test|bench|scripts)\/|node_modules\/(@pawchime\/dev|react-native-web|sql\.js)\//;

const bundles = exportBundles();
for (const { platform, sources } of bundles) {
  assert(
    sources.includes('/packages/mobile/index.ts'),
    `The ${platform} bundle lacks the entry point`
  );
  assert.deepEqual(
    sources.filter(source => TOOLING.test(source)),
    []
  );
}
assert(assetBytes() < 25e6, 'The assets must be under 25 MB');
assert.deepEqual(
  shippedNotices,
  noticesFor(bundles),
  'Run npm run assets:licences'
);
