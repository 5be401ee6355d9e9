const { version } = require("./package.json");

const APP_ID = "app.dagsaga.calendar";
const PAGE = "#FCF9F4";
const ROSE = "#AE5A63";

const prompts = {
  en: require("./locales/en.json").systemPrompts,
  sv: require("./locales/sv.json").systemPrompts,
  fi: require("./locales/fi.json").systemPrompts,
  nb: require("./locales/nb.json").systemPrompts,
  da: require("./locales/da.json").systemPrompts
};

module.exports = {
  name: "Dagsaga",
  slug: "dagsaga",
  scheme: "dagsaga",
  version,
  platforms: ["ios", "android"],
  orientation: "default",

  icon: "./assets/icon.png",
  // Outside an `ios` block the texts would become Android strings too.
  locales: Object.fromEntries(Object.entries(prompts).map(([code, ios]) => [code, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: "light",
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...prompts.en }
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: ROSE },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_MEDIA_AUDIO"
    ]
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: PAGE }
    ],
    ["expo-localization", { supportedLocales: Object.keys(prompts) }],
    [
      "expo-media-library",
      {
        granularPermissions: ["photo", "video"],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true
      }
    ],
    ["expo-audio", { enableBackgroundPlayback: false }],
    // Its motion text stays: the code is always linked, and Apple rejects an app without it.
    [
      "expo-location",
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }
    ],
    ["expo-secure-store", { configureAndroidBackup: false }],
    "expo-camera",
    "expo-local-authentication",
    "@rnmapbox/maps",
    "./plugins/withTransferRules"
  ],
  extra: { mapboxToken: process.env.MAPBOX_PUBLIC_TOKEN }
};
