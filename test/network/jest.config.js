// The app's side of the real-packet tests. server/tests/network runs it in a phone's namespace.
const { projects, testTimeout } = require("../../jest.config");

module.exports = {
  ...projects.find(({ displayName }) => displayName === "android"),
  displayName: "network",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/network/*.test.tsx"],
  testPathIgnorePatterns: [],
  testTimeout,
};
