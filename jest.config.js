const { availableParallelism } = require("node:os");

// These ship only as ES modules.
const ALSO_TRANSFORMED = "p-limit|p-timeout|yocto-queue|@shopify/flash-list|";

function projectFor(platform, folders) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: [`<rootDir>/test/{${folders}}/*.test.js`],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ALSO_TRANSFORMED}`)
    )
  };
}

module.exports = {
  projects: [
    projectFor("ios", ["device", "screens", "actions", "project"]),
    projectFor("android", ["device", "screens", "actions", "backup"])
  ],
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 300_000,
  collectCoverageFrom: ["device/**"],
  coverageReporters: ["text"],
  coverageThreshold: { "./device/*": { lines: 90 } }
};
