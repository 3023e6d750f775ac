const { join } = require("node:path");

// Everything else in node_modules is CommonJS already, and compiling it would only cost time.
const NEEDS_BABEL = [
  "\\.pnpm",
  "[^/]*react-native",
  "@?expo",
  "jest-expo",
  "@gorhom",
  "@shopify",
  "standard-navigation",
  "any-ascii",
  "d3-",
  "internmap",
];

function projectFor(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = preset.transform["\\.[jt]sx?$"];
  return {
    ...preset,
    cacheDirectory: join(__dirname, "node_modules/.cache/jest"),
    // Files named `.test.ts` need no React Native and belong to Vitest.
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    setupFiles: [...preset.setupFiles, "<rootDir>/src/testing/jest-setup.ts"],
    transform: { ...preset.transform, "\\.mjs$": babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEEDS_BABEL.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = { testTimeout: 300_000, projects: ["ios", "android"].map(projectFor) };
