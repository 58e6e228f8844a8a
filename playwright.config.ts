// End-to-end tests in the system's Chromium. test/e2e/fixtures.ts starts the servers.
import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
/** At expiry the test fails. The first visit to the app's preview waits for Metro to bundle it. */
const TEST_TIMEOUT_MS = 300_000;
/** At expiry the action or assertion fails. */
const STEP_TIMEOUT_MS = 30_000;

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? "";
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error(`PATH has none of: ${CHROMIUM_NAMES.join(", ")}`);
  return executablePath;
}

export default defineConfig({
  testDir: "test/e2e",
  workers: 1,
  forbidOnly: true,
  reporter: "list",
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    actionTimeout: STEP_TIMEOUT_MS,
    locale: "en-US",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // The browser can reach loopback only.
      args: [
        "--disable-background-networking",
        "--no-proxy-server",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      ],
    },
  },
});
