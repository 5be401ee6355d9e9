import { configure } from "@testing-library/react-native";
import { AccessibilityInfo, AppRegistry, AppState } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { listen, os, resetOs } from "../doubles/os";
import { phone } from "../doubles/phone";

jest.mock("@rnmapbox/maps", () => require("../doubles/rnmapbox"));
jest.mock("expo-audio", () => require("../doubles/expo-audio"));
jest.mock("expo-camera", () => require("../doubles/expo-camera"));
jest.mock("expo-file-system", () => require("../doubles/expo-file-system"));
jest.mock("expo-file-system/legacy", () => require("../doubles/expo-file-system-legacy"));
jest.mock("expo-image", () => require("../doubles/expo-image"));
jest.mock("expo-image-manipulator", () => require("../doubles/expo-image-manipulator"));
jest.mock("expo-image-picker", () => require("../doubles/expo-image-picker"));
jest.mock("expo-media-library", () => require("../doubles/expo-media-library"));
jest.mock("expo-media-library/legacy", () => require("../doubles/expo-media-library-legacy"));
jest.mock("expo-speech", () => require("../doubles/expo-speech"));
jest.mock("expo-sqlite", () => require("../doubles/expo-sqlite"));
jest.mock("expo-video", () => require("../doubles/expo-video"));

jest.mock("expo-constants", () => require("../doubles/smallModules").constants);
jest.mock("expo-crypto", () => require("../doubles/smallModules").crypto);
jest.mock("expo-document-picker", () => require("../doubles/smallModules").documentPicker);
jest.mock("expo-haptics", () => require("../doubles/smallModules").haptics);
jest.mock("expo-keep-awake", () => require("../doubles/smallModules").keepAwake);
jest.mock(
  "expo-local-authentication",
  () => require("../doubles/smallModules").localAuthentication
);
jest.mock("expo-localization", () => require("../doubles/smallModules").localization);
jest.mock("expo-location", () => require("../doubles/smallModules").location);
jest.mock("expo-secure-store", () => require("../doubles/smallModules").secureStore);
jest.mock("expo-sharing", () => require("../doubles/smallModules").sharing);

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);

// Nothing is laid out here, and FlashList's own Jest setup doesn't work.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 392, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(120)
  };
});

// These two are the bundler's.
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("../../routes", () => ({
  routes: require("expo-router/testing-library").getMockContext("./app")
}));

AppState.addEventListener = (_change, listener) => listen(os.events, "appState", listener);
AccessibilityInfo.announceForAccessibilityWithOptions = (text) => os.announced.push(text);

jest.spyOn(AppRegistry, "registerComponent");
configure({ asyncUtilTimeout: 30_000 });

// An app that a test killed leaves its timers behind.
const timers = [];
const realSetTimeout = setTimeout;
globalThis.setTimeout = (...args) => timers[timers.push(realSetTimeout(...args)) - 1];
afterAll(() => timers.forEach(clearTimeout));

beforeEach(() => {
  jest.useRealTimers();
  resetOs();
  phone.setClock("2027-01-07T16:00+01:00");
});
