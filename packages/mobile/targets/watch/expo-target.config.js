// The watchOS target, as @bacons/apple-targets adds it to the Xcode project.

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'PawchimeWatch',
  displayName: 'Pawchime',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../src/assets/images/icon.png',
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
