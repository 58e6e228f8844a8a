/** Playwright fixtures: the real backend, the app's preview and a new account. */

import { randomUUID } from "node:crypto";

import { test as baseTest, expect, type Page } from "@playwright/test";

import type { Credentials } from "@/features/auth/schemas";
import { startBackend, type TestServer } from "@/test/servers";

import { startPreview } from "./preview";

interface TestFixtures {
  /** An account with no subscription and no device. */
  account: Credentials;
  /** The app's preview on its first screen, at a phone's size and with its own storage. */
  appPage: Page;
}

interface WorkerFixtures {
  backend: TestServer;
  preview: TestServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: "worker" },
  ],

  preview: [
    async ({ backend }, provide) => {
      const preview = await startPreview(backend.url);
      await provide(preview);
      await preview.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ backend }, provide) => provide(backend.url),

  account: async ({ request }, provide) => {
    const credentials = { email: `${randomUUID()}@example.com`, password: "first password" };
    await expect(await request.post("/auth/sign-up", { data: credentials })).toBeOK();
    await provide(credentials);
  },

  appPage: async ({ browser, preview }, provide) => {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await page.goto(preview.url);
    await provide(page);
    await page.close();
  },
});
