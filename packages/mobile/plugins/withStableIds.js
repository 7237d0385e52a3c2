// Xcode objects get random ids, so every prebuild would rewrite the committed
// project. Expo's own mods run before ours, so this is set on the prototype.

const xcode = require('xcode');

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config => {
  let count = 0;
  xcode.project.prototype.generateUuid = () =>
    `CA7${String(++count).padStart(21, '0')}`;
  return config;
};
