const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

// The browser build of SQLite, and the engine page.
config.resolver.assetExts.push('wasm', 'html');

// Expo watches only workspaces, and the app itself is the workspace root.
config.watchFolders.push(
  ...['app', 'src', 'generated'].map((directory) => path.join(__dirname, '..', directory)),
);

module.exports = config;
