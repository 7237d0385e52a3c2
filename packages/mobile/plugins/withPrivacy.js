// Keeps the app's data on the phone. From Android 12, `allowBackup` alone does
// not stop transfers. Only debug builds may use the network, to reach Metro.

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const { join } = require('node:path');
const { withAndroidCopy } = require('./androidFiles');

const { Manifest } = AndroidConfig;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withExtractionRules = config =>
  withAndroidManifest(config, mod => {
    Object.assign(Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/no_backup',
      'android:fullBackupContent': 'false',
    });
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withDebugNetwork = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      for (const buildType of ['debug', 'debugOptimized']) {
        const file = join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml'
        );
        const contents = await Manifest.readAndroidManifestAsync(file);
        contents.manifest['uses-permission']?.push({
          $: {
            'android:name': 'android.permission.INTERNET',
            'tools:node': 'replace',
          },
        });
        await Manifest.writeAndroidManifestAsync(file, contents);
      }
      return mod;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config =>
  withPlugins(config, [
    [
      withAndroidCopy,
      { from: 'plugins/no_backup.xml', to: 'res/xml/no_backup.xml' },
    ],
    withExtractionRules,
    withDebugNetwork,
  ]);
