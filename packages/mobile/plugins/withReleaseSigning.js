// The template signs releases with the public debug key. Use the builder's
// own, and leave the release unsigned without one.

const { withAppBuildGradle } = require('expo/config-plugins');

const DEBUG_KEY_IN_RELEASE =
  /\/\/ Caution! In production.*?signingConfigs\.debug/s;
const OWN_KEY = `
        if (project.hasProperty('PAWCHIME_STORE_FILE')) {
            release {
                storeFile file(PAWCHIME_STORE_FILE)
                storePassword PAWCHIME_STORE_PASSWORD
                keyAlias PAWCHIME_KEY_ALIAS
                keyPassword PAWCHIME_KEY_PASSWORD
            }
        }`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config =>
  withAppBuildGradle(config, mod => {
    mod.modResults.contents = mod.modResults.contents
      .replace('signingConfigs {', `$&${OWN_KEY}`)
      .replace(
        DEBUG_KEY_IN_RELEASE,
        "signingConfig = signingConfigs.findByName('release')"
      );
    return mod;
  });
