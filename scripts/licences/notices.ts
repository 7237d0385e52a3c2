// The licence of everything that ships in a phone build, grouped by its text.

import { readdirSync, readFileSync } from 'node:fs';
import mobile from '../../packages/mobile/package.json';
import type { Bundle } from '../native/bundles';

const ASSET_PACKAGES = [
  '@fontsource/fusion-pixel-12px-proportional-tc',
  'pixelarticons',
];
// Gradle and CocoaPods bring these in.
const NATIVE_APACHE_LIBRARIES = [
  'AndroidSVG',
  'AndroidX',
  'EventBus',
  'Folly',
  'Guava',
  'Kotlin',
  'OkHttp',
  'RxAndroidBle',
  'RxJava',
];
const APACHE_TEXT = 'node_modules/typescript/LICENSE.txt';

const read = (file: string) => readFileSync(file, 'utf8');

/** Undoes the hard wrapping, which no phone is wide enough for. */
function reflowed(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .trim()
        .replace(/\s+/g, ' ')
    )
    .join('\n\n');
}

function noticeOf(folder: string): [name: string, text: string] {
  const { name, license } = JSON.parse(read(`${folder}/package.json`)) as {
    name: string;
    license: string;
  };
  const file = readdirSync(folder).find(each => /^licen[cs]e/i.test(each));
  return [
    name,
    file ? read(`${folder}/${file}`) : `Licensed under ${license}.`,
  ];
}

export function noticesFor(bundles: Bundle[]) {
  const folders = new Set([
    ...[...ASSET_PACKAGES, ...Object.keys(mobile.dependencies)]
      .filter(name => !name.startsWith('@pawchime/'))
      .map(name => `node_modules/${name}`),
    ...bundles
      .flatMap(bundle => bundle.sources)
      .flatMap(
        source =>
          /^\/(.*node_modules\/(@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []
      ),
  ]);
  const namesByText = new Map([
    [reflowed(read(APACHE_TEXT)), NATIVE_APACHE_LIBRARIES],
  ]);
  for (const [name, text] of [...folders].sort().map(noticeOf)) {
    const key = reflowed(text);
    namesByText.set(key, [...new Set([...(namesByText.get(key) ?? []), name])]);
  }
  return [...namesByText].map(([text, names]) => ({
    names: names.join(', '),
    text,
  }));
}
