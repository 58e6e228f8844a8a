// The app's browser preview on the real backend. The tunnel, billing and push are fakes.
import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import logins from "@/dev/logins.json";

import { clickButton, fillCredentials, fillField, signIn } from "./actions";
import { test } from "./fixtures";

async function openBlogAsSubscriber(appPage: Page) {
  await clickButton(appPage, "Sign in");
  await fillCredentials(appPage, logins.subscriber);
  await appPage.keyboard.press("Enter");
  await appPage.getByRole("tab", { name: "Blog" }).click();
  await expect(appPage.getByText("Public Wi-Fi in four safe steps")).toBeVisible();
}

async function publishPost(page: Page, title: string) {
  await signIn(page, logins.editor, "/admin/posts/new");
  await fillField(page, "Title", title);
  await fillField(page, "Body", "Install updates as soon as they arrive.");
  await page.getByLabel("Upload a cover").setInputFiles("assets/images/icon.png");
  await clickButton(page, "Publish");
  await expect(page.getByRole("status")).toContainText("Post published.");
}

test("acceptance 12: a published post appears in the Blog tab on refresh", async ({
  page,
  appPage,
}) => {
  await openBlogAsSubscriber(appPage);

  await publishPost(page, "Update your phone");
  await clickButton(appPage, "Refresh");

  const card = appPage.getByRole("button", { name: "Update your phone" });
  await expect(card).toBeVisible();
  await expect(card.locator("img")).toHaveJSProperty("naturalWidth", 1200);
});

test("acceptance 12: an unpublished post leaves the Blog tab on refresh", async ({
  page,
  appPage,
}) => {
  await publishPost(page, "Update your router");
  await openBlogAsSubscriber(appPage);
  await expect(appPage.getByText("Update your router")).toBeVisible();

  await clickButton(page, "Unpublish");
  await expect(page.getByRole("status")).toContainText("Post unpublished.");
  await clickButton(appPage, "Refresh");

  await expect(appPage.getByText("Update your router")).toBeHidden();
});

test("a new user signs up, subscribes and connects", async ({ appPage }) => {
  await clickButton(appPage, "Get started");
  await fillCredentials(appPage, { email: `${randomUUID()}@example.com`, password: "a password" });
  await clickButton(appPage, "Create account");

  await clickButton(appPage, "Subscribe");
  await clickButton(appPage, "Connect");
  await clickButton(appPage, "Continue");

  await expect(appPage.getByText("Connected", { exact: true })).toBeVisible();
});
