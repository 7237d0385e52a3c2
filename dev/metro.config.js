// Expo's defaults, plus the WebAssembly file that expo-sqlite loads in a browser.

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
