// The generated projects hold what the app uses, and keep its privacy promises.

import { PIXEL_FONTS } from '@pawchime/mobile/src/theme/theme';
import { SOUND_FILES } from '@pawchime/shared/sound/catalog';
import { LANGUAGES } from '@pawchime/shared/text/language';
import { basename } from 'node:path';
import { filesIn, found, read, textOf } from './sources';

const ASSETS = [
  ...Object.values(SOUND_FILES).map(sound => sound.file),
  ...Object.values(PIXEL_FONTS).map(font => `${font}.otf`),
];

describe('Android', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const declared = found(
    manifest + textOf('modules', /Manifest\.xml$/),
    /<uses-permission android:name="android\.permission\.(\w+)"(?! tools:node="remove")/g
  );

  test('has every sound, font and icon', () => {
    expect(
      filesIn('android/app/src/main', /./).map(file => basename(file))
    ).toEqual(expect.arrayContaining([...ASSETS, 'notification_icon.png']));
  });

  test('declares every permission that the code names', () => {
    const named = found(
      textOf('src/platform', /\.ts$/) + textOf('modules', /\.kt$/),
      /\.permission\.([A-Z_]+)/g
    );
    expect(named).toContain('ACTIVITY_RECOGNITION');
    expect(declared).toEqual(expect.arrayContaining(named));
  });

  test('a release has no network, no cloud backup and no debug key', () => {
    expect(manifest).toContain('permission.INTERNET" tools:node="remove"');
    expect(
      declared.filter(name =>
        /INTERNET|STORAGE|BACKGROUND_LOCATION|ALERT_WINDOW/.test(name)
      )
    ).toEqual([]);
    expect(manifest).toMatch(/allowBackup="false".*dataExtractionRules/);
    expect(
      read('android/app/build.gradle').match(/signingConfigs\.debug/g)
    ).toHaveLength(1);
  });
});

describe('iOS', () => {
  const plist = read('ios/Pawchime/Info.plist');

  test('bundles every sound and font', () => {
    expect(
      found(
        read('ios/Pawchime.xcodeproj/project.pbxproj'),
        /(\S+) in Resources/g
      )
    ).toEqual(expect.arrayContaining(ASSETS));
  });

  test.each(LANGUAGES)('gives each permission its reason in %s', language => {
    const reasons = text => found(text, /(NS\w+UsageDescription)/g);
    expect(reasons(plist)).toContain('NSMotionUsageDescription');
    expect(
      reasons(
        read(`ios/Pawchime/Supporting/${language}.lproj/InfoPlist.strings`)
      )
    ).toEqual(reasons(plist));
  });

  test('may run in a pocket, and asks for no push', () => {
    expect(plist).toMatch(
      /UIBackgroundModes.*>audio<.*>location<.*>bluetooth-central</s
    );
    expect(read('ios/Pawchime/Pawchime.entitlements')).not.toContain(
      'aps-environment'
    );
  });
});
