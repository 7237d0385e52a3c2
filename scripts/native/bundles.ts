// Exports the phones' Hermes bundles, and says what went into each.

import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expo, MOBILE } from './expo';

const OUTPUT = join(MOBILE, 'dist');

interface Metadata {
  fileMetadata: Record<string, { bundle: string }>;
}

export interface Bundle {
  platform: string;
  bytes: number;
  /** Paths from the project's root, each with a leading slash. */
  sources: string[];
}

function readOutput<T>(file: string): T {
  return JSON.parse(readFileSync(join(OUTPUT, file), 'utf8')) as T;
}

export function assetBytes(): number {
  const assets = join(MOBILE, 'src/assets');
  return readdirSync(assets, { recursive: true, encoding: 'utf8' }).reduce(
    (sum, file) => sum + statSync(join(assets, file)).size,
    0
  );
}

export function exportBundles(): Bundle[] {
  expo('export', '-p', 'ios', '-p', 'android', '--source-maps');
  return Object.entries(readOutput<Metadata>('metadata.json').fileMetadata).map(
    ([platform, { bundle }]) => ({
      platform,
      bytes: statSync(join(OUTPUT, bundle)).size,
      sources: readOutput<Bundle>(`${bundle}.map`).sources,
    })
  );
}
