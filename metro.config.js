const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Modules load on first use, so Month doesn't wait for the carousel, the camera or Mapbox.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true }
});

// On two cores Metro would use only one.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
