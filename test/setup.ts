/** Runs before each test file. Libraries that need native code use the mocks that they ship. */

import { notifyManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { format } from "node:util";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// Tests run without animations, whose frames would otherwise keep the CPU busy between steps.
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

/** At expiry `findBy` and `waitFor` fail. It is long enough for a busy CI machine. */
const ASYNC_QUERY_TIMEOUT_MS = 15_000;

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

// Query results then render within `flushPromises`, instead of on a later timer.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

const EXPECTED_MESSAGES = [
  // Lines of `logError`, for failures that tests cause.
  / failed: \w+$/,
  // Caused by the internals of React Navigation.
  /^InteractionManager has been deprecated/,
  // Libraries' timers and a real server's replies arrive between a test's steps.
  /^An update to \S+ inside a test was not wrapped in act/,
];

for (const level of ["warn", "error"] as const) {
  const printMessage = console[level];
  console[level] = (...args) => {
    if (!EXPECTED_MESSAGES.some((pattern) => pattern.test(format(...args)))) printMessage(...args);
  };
}
