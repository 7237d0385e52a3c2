// iOS needs each permission's reason in Info.plist too; locales/ translates it.

const { withInfoPlist } = require('expo/config-plugins');
const english = require('../locales/en.json');

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config =>
  withInfoPlist(config, mod => {
    for (const [key, text] of Object.entries(english.ios)) {
      if (key.endsWith('UsageDescription')) mod.modResults[key] = text;
    }
    return mod;
  });
