/** Steps that several end-to-end tests share. */

import { expect, type Page } from "@playwright/test";

import type { Credentials } from "@/features/auth/schemas";
import type { TestServer } from "@/test/servers";

export async function fillField(page: Page, label: string, value: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(value);
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function fillCredentials(page: Page, account: Credentials): Promise<void> {
  await fillField(page, "Email", account.email);
  await fillField(page, "Password", account.password);
}

/** Opens a portal or editor `path`, and signs in on the page that it redirects to. */
export async function signIn(page: Page, account: Credentials, path = "/portal"): Promise<void> {
  await page.goto(path);
  await fillCredentials(page, account);
  await clickButton(page, "Sign in");
  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
}

/** Requests a password reset, and returns the link that the backend's SMTP server receives. */
export async function requestResetLink(
  page: Page,
  backend: TestServer,
  email: string,
): Promise<string> {
  await page.goto("/portal/sign-in");
  await page.getByRole("link", { name: "Forgot your password?" }).click();
  await fillField(page, "Email", email);
  await clickButton(page, "Send link");

  const findLink = () =>
    backend
      .getOutput()
      .split(`Mail to ${email}`)[1]
      ?.match(/^http\S+/m)?.[0];
  await expect.poll(findLink).toBeDefined();
  return String(findLink());
}
