import { existsSync, readFileSync } from "node:fs";
import { expoCommand } from "../support/expoCommand";

const config = JSON.parse(
  expoCommand(["config", "--type", "introspect", "--json"], {
    MAPBOX_PUBLIC_TOKEN: "pk.from-the-build"
  })
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

test("the app has its own name, ids, scheme and pictures, and turns on tablets", () => {
  expect(config).toMatchObject({
    name: "Dagsaga",
    ios: { bundleIdentifier: "app.dagsaga.calendar", supportsTablet: true },
    android: { package: "app.dagsaga.calendar" },
    extra: { mapboxToken: "pk.from-the-build", router: { sitemap: false } }
  });
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("dagsaga");
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const pictures = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];
  expect(pictures.filter(existsSync)).toHaveLength(3);
});

test("iOS asks only for what is used, in five languages, and plays nothing in the background", () => {
  const prompts = [
    "Camera",
    "FaceID",
    "LocationWhenInUse",
    "Microphone",
    "Motion",
    "PhotoLibraryAdd",
    "PhotoLibrary"
  ].map((name) => `NS${name}UsageDescription`);
  // The development client's own, which it takes out of release builds.
  const { NSLocalNetworkUsageDescription: _, ...released } = infoPlist;
  expect(
    Object.keys(released)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort()
  ).toEqual(prompts);
  expect(infoPlist).toMatchObject({
    ...config.locales.en.ios,
    PHPhotoLibraryPreventAutomaticLimitedAccessAlert: true
  });
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect([...infoPlist.CFBundleLocalizations].sort()).toEqual(["da", "en", "fi", "nb", "sv"]);

  // Expo writes these without escaping.
  const texts = Object.fromEntries(prompts.map((key) => [key, expect.stringMatching(/^[^"\\]+$/)]));
  for (const language of infoPlist.CFBundleLocalizations)
    expect(config.locales[language]).toEqual({ ios: texts });
});

test("Android asks only for what is used, with the places of photos", () => {
  const named = (isBlocked) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  expect(named(false)).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_MEDIA_LOCATION",
    "CAMERA",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "READ_MEDIA_VIDEO",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    "RECORD_AUDIO",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE"
  ]);
  expect(named(true)).toEqual(["READ_MEDIA_AUDIO", "SYSTEM_ALERT_WINDOW"]);
  expect(application.service).toBeUndefined();
});

test("Android's transfer carries the database, recordings and own media, and its cloud nothing", () => {
  const rules = (attribute, folder) =>
    readFileSync(`plugins/res/${application.$[attribute].replace("@xml", folder)}.xml`, "utf8");
  const included = (xml) => [...xml.matchAll(/<include (.*) \/>/g)].map(([, rule]) => rule);
  const calendar = ["SQLite", "audio", "media"].map((path) => `domain="file" path="${path}"`);

  const [cloud, transfer] = rules("android:dataExtractionRules", "xml").split("<device-transfer>");
  expect(included(transfer)).toEqual(calendar);
  expect(included(rules("android:fullBackupContent", "xml-v28"))).toEqual(
    calendar.map((rule) => `${rule} requireFlags="deviceToDeviceTransfer"`)
  );
  for (const xml of [cloud, rules("android:fullBackupContent", "xml")]) {
    expect(included(xml)).toEqual([]);
    expect(xml).toContain('<exclude domain="file" path="." />');
  }
});
