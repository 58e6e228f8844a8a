import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import logins from "@/dev/logins.json";

import { clickButton, fillField, requestResetLink, signIn } from "./actions";
import { test } from "./fixtures";

const NEW_PASSWORD = "second password";

async function submitNewPassword(page: Page) {
  await fillField(page, "New password", NEW_PASSWORD);
  await fillField(page, "Repeat the new password", NEW_PASSWORD);
  await clickButton(page, "Change password");
  await expect(page.getByRole("status")).toContainText("Password changed.");
}

test("an emailed link resets the password", async ({ page, backend, account }) => {
  await page.goto(await requestResetLink(page, backend, account.email));

  await submitNewPassword(page);
  await signIn(page, { ...account, password: NEW_PASSWORD });

  await expect(page.getByText(account.email)).toBeVisible();
});

test("a password change signs another browser out", async ({ page, browser, account }) => {
  const otherPage = await browser.newPage();
  await signIn(otherPage, account);
  await signIn(page, account);

  await page.getByRole("link", { name: "Change password" }).click();
  await fillField(page, "Current password", account.password);
  await submitNewPassword(page);

  await otherPage.reload();
  await expect(otherPage.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("the profile saves a name and a language", async ({ page, account }) => {
  await signIn(page, account);

  await fillField(page, "Name", "Zoë");
  await page.getByLabel("Language").selectOption("Español");
  await clickButton(page, "Save");

  await expect(page.getByLabel("Nombre")).toHaveValue("Zoë");
});

test("the account page shows the subscription", async ({ page }) => {
  await signIn(page, logins.subscriber);

  await expect(page.getByRole("main")).toContainText(/Yearly plan\s+Active\s+Renews on/);
});

test("a device can be renamed", async ({ page }) => {
  await signIn(page, logins.five_devices);

  await page.getByRole("link", { name: "iPad Air" }).click();
  await fillField(page, "Device name", "Kitchen tablet");
  await clickButton(page, "Save");

  await expect(page.getByRole("link", { name: "Kitchen tablet" })).toBeVisible();
});

test("removing a device makes room for another", async ({ page }) => {
  await signIn(page, logins.five_devices);

  await page.getByRole("link", { name: "Work phone" }).click();
  await clickButton(page, "Remove device");

  await expect(page.getByText("You can add 1 more device.")).toBeVisible();
  await expect(page.getByText("Work phone")).toBeHidden();
});

test("the export downloads the account's data", async ({ page, account }) => {
  await signIn(page, account);
  const downloadEvent = page.waitForEvent("download");

  await page.getByRole("link", { name: "Export your data" }).click();

  const content = await readFile(await (await downloadEvent).path(), "utf8");
  expect(JSON.parse(content).account.email).toBe(account.email);
});

test("a deleted account cannot sign in", async ({ page, request, account }) => {
  await signIn(page, account);

  await page.getByRole("link", { name: "Delete account" }).click();
  await fillField(page, "Password", account.password);
  await clickButton(page, "Delete account");

  await expect(page.getByRole("status")).toHaveText("Your account has been deleted.");
  expect((await request.post("/auth/sign-in", { data: account })).status()).toBe(401);
});

test("the back button shows no account data after sign-out", async ({ page, account }) => {
  await signIn(page, account);
  await clickButton(page, "Sign out");
  await page.waitForURL("/portal/sign-in");

  await page.goBack();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("the language menu switches to a right-to-left page", async ({ page }) => {
  await page.goto("/portal/privacy");

  await page.getByRole("group").click();
  await page.getByRole("link", { name: "العربية" }).click();

  await expect(page.getByRole("heading", { name: "سياسة الخصوصية" })).toHaveCSS("direction", "rtl");
});
