// Expo's defaults, which already know about npm workspaces.

const { getDefaultConfig } = require('expo/metro-config');

module.exports = getDefaultConfig(__dirname);
