// Adds the watchOS app in targets/watch to the Xcode project. Android needs
// nothing here, as modules/wear-link brings its own manifest.

const withAppleTargets = require('@bacons/apple-targets/app.plugin');

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config => withAppleTargets(config, { match: 'watch' });
