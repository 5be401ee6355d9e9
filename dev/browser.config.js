const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const appConfig = require("../metro.config");

/** Metro's settings for an entry that runs the app's code in a browser. */
module.exports = (entryFolder) => {
  const config = getDefaultConfig(entryFolder);
  config.watchFolders = [path.join(__dirname, "..")];
  config.resolver.assetExts.push("wasm");
  config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
  config.maxWorkers = appConfig.maxWorkers;
  return config;
};
