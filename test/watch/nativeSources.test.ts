// What the native sources must agree on with TypeScript and with each other.

import { readFileSync } from 'node:fs';
import { expo } from '../../packages/mobile/app.json';
import { generatedFiles } from '../../scripts/watch/generatedFiles';

const ADAPTER = 'packages/mobile/src/platform/watch';
const LINK = 'packages/mobile/modules/wear-link/android/src/main';
const LINK_CODE = `${LINK}/java/app/pawchime/wearlink`;
const WEAR = 'packages/wear/src/main';
const WEAR_CODE = `${WEAR}/kotlin/app/pawchime/wear`;

const read = (path: string) => readFileSync(path, 'utf8');

it('has no file that differs from what scripts/watch/build.ts would write', async () => {
  const drifted = (await generatedFiles())
    .filter(([path, fresh]) => !readFileSync(path).equals(Buffer.from(fresh)))
    .map(([path]) => path);
  expect(drifted).toEqual([]);
});

it.each([
  [
    'WearLink',
    [`${ADAPTER}/phone.android.ts`, `${LINK_CODE}/WearLinkModule.kt`],
  ],
  [
    'onWatchChange',
    [`${ADAPTER}/wearWatch.ts`, `${LINK_CODE}/WearLinkModule.kt`],
  ],
  [
    'WearMessage',
    [`${ADAPTER}/wearWatch.ts`, `${LINK_CODE}/WearMessageService.kt`],
  ],
  [
    'pawchime_watch',
    [`${WEAR}/res/values/wear.xml`, `${LINK_CODE}/WearLinkModule.kt`],
  ],
  [
    'pawchime_phone',
    [`${LINK}/res/values/wear.xml`, `${WEAR_CODE}/PhoneLink.kt`],
  ],
  [
    '/pawchime',
    [
      `${LINK}/AndroidManifest.xml`,
      `${LINK_CODE}/WearLinkModule.kt`,
      `${WEAR}/AndroidManifest.xml`,
      `${WEAR_CODE}/PhoneLink.kt`,
    ],
  ],
])('spells "%s" alike on both sides', (name, paths) => {
  for (const path of paths)
    expect(read(path)).toMatch(new RegExp(`["'>]${name}["'<]`));
});

it('gives the Wear OS app the phone app’s id and version', () => {
  const build = read('packages/wear/build.gradle.kts');
  expect(build).toContain(`applicationId = "${expo.android.package}"`);
  expect(build).toContain(`versionName = "${expo.version}"`);
});
