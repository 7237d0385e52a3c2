// What the step counter and Nearby need from the two native projects.

const {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
} = require('expo/config-plugins');

const BEFORE_ANDROID_12 = [
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
];
const HARDWARE = 'android.hardware.bluetooth';

function withNarrowPermissions(config) {
  return withAndroidManifest(config, mod => {
    const { manifest } = mod.modResults;
    for (const { $ } of manifest['uses-permission']) {
      if (BEFORE_ANDROID_12.includes($['android:name']))
        $['android:maxSdkVersion'] = '30';
    }
    // Walks declare location already, and Google Play rejects a second declaration that differs.
    for (const entry of manifest['uses-permission-sdk-23']) {
      entry.$ = {
        'android:name': entry.$['android:name'],
        'tools:node': 'remove',
      };
    }
    // The permissions would otherwise hide the app from phones without Bluetooth.
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(
        ({ $ }) => $['android:name'] !== HARDWARE
      ),
      { $: { 'android:name': HARDWARE, 'android:required': 'false' } },
    ];
    return mod;
  });
}

module.exports = function withRadio(config) {
  // Mods run in the reverse of this order.
  return withPlugins(config, [
    withNarrowPermissions,
    [
      AndroidConfig.Permissions.withPermissions,
      ['android.permission.BLUETOOTH_ADVERTISE'],
    ],
    [
      'react-native-ble-plx',
      { modes: ['central', 'peripheral'], neverForLocation: true },
    ],
  ]);
};
