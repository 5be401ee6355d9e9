const { cpSync } = require("node:fs");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const nameRules = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:dataExtractionRules": "@xml/transfer_rules",
      "android:fullBackupContent": "@xml/older_transfer_rules"
    });
    return mod;
  });

const copyRules = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const resources = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res");
      cpSync(path.join(__dirname, "res"), resources, { recursive: true });
      return mod;
    }
  ]);

/** Android's phone-to-phone transfer carries the calendar. Its cloud backup carries nothing. */
module.exports = (config) => copyRules(nameRules(config));
