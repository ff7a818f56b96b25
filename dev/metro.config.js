const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build of SQLite, and the engine page.
config.resolver.assetExts.push('wasm', 'html');

module.exports = config;
