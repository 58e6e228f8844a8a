/** Replaces libraries that need native code with the mocks that they ship. */

import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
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

/** Lines of `logError`, for failures that tests cause, and a notice caused by React Navigation. */
const EXPECTED_WARNING = / failed: \w+$|^InteractionManager has been deprecated/;

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!EXPECTED_WARNING.test(String(message))) printWarning(message, ...details);
};
