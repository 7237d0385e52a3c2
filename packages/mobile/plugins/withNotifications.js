// What Notifee needs on Android: its Maven folder, and our status bar icon.

const { withProjectBuildGradle } = require('expo/config-plugins');
const { dirname, relative, sep } = require('node:path');
const { withAndroidCopy } = require('./androidFiles');

const NOTIFEE = dirname(require.resolve('@notifee/react-native/package.json'));
const ICON = {
  from: 'src/assets/images/notification-icon.png',
  to: 'res/drawable-xxxhdpi/notification_icon.png',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config =>
  withProjectBuildGradle(withAndroidCopy(config, ICON), mod => {
    const folder = relative(
      mod.modRequest.platformProjectRoot,
      NOTIFEE
    ).replaceAll(sep, '/');
    mod.modResults.contents += `
// Notifee adds this itself, but too late when Gradle configures on demand.
allprojects {
  repositories {
    maven { url "$rootDir/${folder}/android/libs" }
  }
}
`;
    return mod;
  });
