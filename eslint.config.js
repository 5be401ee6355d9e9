const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// Imports run downward. Every folder may also use utils and constants.
const MAY_IMPORT = {
  app: ["components", "contexts"],
  components: ["contexts", "locales"],
  contexts: ["locales"],
  actions: ["stores", "database", "locales"],
  stores: [],
  database: [],
  device: [],
  locales: [],
  utils: [],
  constants: []
};
const FOLDERS = Object.keys(MAY_IMPORT);
const OUTSIDE_THE_PRODUCT = ["dev", "test"];

const zones = [
  ...FOLDERS.map((folder) => {
    const allowed = [folder, "utils", "constants", ...MAY_IMPORT[folder]];
    const others = FOLDERS.filter((other) => !allowed.includes(other));
    return { target: folder, from: [...others, ...OUTSIDE_THE_PRODUCT] };
  }),
  { target: "App.js", from: ["device", ...OUTSIDE_THE_PRODUCT] },
  { target: "index.js", from: OUTSIDE_THE_PRODUCT }
];

const PHONE_MODULES = {
  regex:
    "^(@rnmapbox/|@react-native-community/|expo-(?!(router|image|font|status-bar|splash-screen)$))",
  message: "Only device/ may import the phone's modules."
};

const ON_PHONES_TOO = [
  "AbortController",
  "performance",
  "setTimeout",
  "clearTimeout",
  "setInterval",
  "clearInterval"
];
const BROWSER_ONLY = Object.keys(globals.browser).filter((name) => !ON_PHONES_TOO.includes(name));

const NOT_IN_HERMES = ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map(
  (property) => ({ object: "Intl", property, message: "Hermes lacks it." })
);

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "coverage", "test-results", "ios", "android"]),
  expo,
  {
    rules: {
      "import/named": "error",
      "import/default": "error",
      "import/namespace": ["error", { allowComputed: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }]
    }
  },
  {
    files: ["App.js", "index.js", "routes.js", ...FOLDERS.map((folder) => `${folder}/**`)],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "__DEV__", "process", ...BROWSER_ONLY],
      "no-restricted-properties": ["error", ...NOT_IN_HERMES],
      "no-restricted-imports": ["error", { patterns: [PHONE_MODULES] }],
      "import/no-extraneous-dependencies": ["error", { devDependencies: false }]
    }
  },
  { files: ["device/**"], rules: { "no-restricted-imports": "off" } },
  {
    files: ["**/*.config.js", "**/*.mjs", "plugins/**", "test/**"],
    languageOptions: { globals: globals.node }
  },
  { files: ["test/**/*.{js,jsx}"], languageOptions: { globals: globals.jest } }
]);
