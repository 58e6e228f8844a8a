// Every test runs under the iOS and the Android preset. Acceptance tests start the real server.
const UNTRANSPILED_PACKAGES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|marked|github-slugger";

function createTransform(caller) {
  return [
    "babel-jest",
    { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", ...caller } },
  ];
}

function createProject(displayName, platform, overrides) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/test/environment.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    modulePathIgnorePatterns: ["<rootDir>/(server|android|ios)/"],
    // Metro uses this package's source, whose worklets the prebuilt files lack.
    moduleNameMapper: {
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/(ReanimatedSwipeable)$":
        "react-native-gesture-handler/src/components/$1",
    },
    // As in a build, React Compiler processes the app's source and no package.
    transform: {
      "/node_modules/.+\\.[jt]sx?$": createTransform({ platform }),
      "\\.[jt]sx?$": createTransform({ platform, supportsReactCompiler: true }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    ...overrides,
  };
}

const unitTests = {
  testMatch: ["**/*.test.ts?(x)"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/(acceptance|e2e|network)/"],
};

module.exports = {
  // A test file's first render also transpiles React Native's lazily loaded modules.
  testTimeout: 120_000,
  // Each test file leaves a copy of the app in memory, so a worker restarts above this size.
  workerIdleMemoryLimit: "1GB",
  projects: [
    createProject("ios", "ios", unitTests),
    createProject("android", "android", unitTests),
    createProject("acceptance", "android", {
      testMatch: ["<rootDir>/test/acceptance/**/*.test.ts?(x)"],
      globalSetup: "<rootDir>/test/acceptance/globalSetup.ts",
      globalTeardown: "<rootDir>/test/acceptance/globalTeardown.ts",
    }),
  ],
};
