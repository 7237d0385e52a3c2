// The phone's transform, plus the WebAssembly that expo-sqlite loads in a browser.

const { getDefaultConfig } = require('expo/metro-config');
const phone = require('@pawchime/mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phone.transformer.getTransformOptions;
config.resolver.assetExts.push('wasm');

module.exports = config;
