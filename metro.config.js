const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The virtual environment and the engine's intermediate files are large, and are never imported.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /(^|[\\/])\.venv[\\/]/,
  /(^|[\\/])generated[\\/](engine|stamps)[\\/]/,
];

// A module is evaluated on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
