import { expect } from "@playwright/test";

import logins from "@/dev/logins.json";

import { clickButton, fillField, signIn } from "./actions";
import { test } from "./fixtures";

test.beforeEach(async ({ page }) => {
  await signIn(page, logins.editor, "/admin/posts/new");
  await page.waitForLoadState();
});

test("the preview renders Markdown while it is typed", async ({ page }) => {
  await fillField(page, "Body", "## First steps");

  await expect(page.getByRole("heading", { name: "First steps" })).toBeVisible();
});

test("the preview shows HTML and javascript: links as text", async ({ page }) => {
  const body = "<b>bold</b> [link](javascript:alert(1))";

  await fillField(page, "Body", body);

  await expect(page.getByRole("region", { name: "Preview" })).toContainText(body);
});

test("the preview warns when the session has ended", async ({ page, context }) => {
  await context.clearCookies();

  await fillField(page, "Body", "Unsaved text");

  await expect(page.getByRole("alert")).toContainText("The preview is out of date.");
});

test("saving while offline keeps the text", async ({ page, context }) => {
  await fillField(page, "Title", "Written on a train");
  await fillField(page, "Body", "An hour of work");
  await context.setOffline(true);

  await clickButton(page, "Save draft");

  await expect(page.getByText("The post isn't saved yet.")).toBeVisible();
  await expect(page.getByLabel("Body")).toHaveValue("An hour of work");
});

test("a post can be saved after signing in again in another tab", async ({ page, context }) => {
  await fillField(page, "Title", "Written overnight");
  await fillField(page, "Body", "An hour of work");
  await context.clearCookies();
  const otherTab = await context.newPage();
  await signIn(otherTab, logins.editor, "/admin/");
  await expect(otherTab.getByRole("heading", { name: "Posts" })).toBeVisible();

  await clickButton(page, "Save draft");

  await expect(page.getByRole("status")).toHaveText("Post saved.");
});

test("a failed validation keeps the text and the uploaded cover", async ({ page }) => {
  await fillField(page, "Title", "x".repeat(121));
  await fillField(page, "Body", "An hour of work");
  await page.getByLabel("Upload a cover").setInputFiles("assets/images/icon.png");
  await clickButton(page, "Save draft");
  await expect(page.getByText("Use at most 120 characters.")).toBeVisible();
  await expect(page.getByRole("img", { name: "Cover" })).toHaveJSProperty("naturalWidth", 1200);

  await fillField(page, "Title", "A shorter title");
  await clickButton(page, "Save draft");

  await expect(page.getByRole("status")).toHaveText("Post saved.");
  await expect(page.getByLabel("Body")).toHaveValue("An hour of work");
  await expect(page.getByRole("img", { name: "Cover" })).toHaveJSProperty("naturalWidth", 1200);
});

test("an oversized cover is refused before it is uploaded", async ({ page }) => {
  const input = page.getByLabel("Upload a cover");
  const buffer = Buffer.alloc(10 * 1024 * 1024 + 1);

  await input.setInputFiles({ name: "large.jpg", mimeType: "image/jpeg", buffer });

  await expect(input).toHaveJSProperty("validationMessage", "Choose an image of at most 10 MB.");
});

test("Enter in the title saves a draft and does not publish", async ({ page }) => {
  await fillField(page, "Body", "Not ready");
  await fillField(page, "Title", "Early draft");

  await page.keyboard.press("Enter");

  await expect(page.getByRole("status")).toHaveText("Post saved.");
  await expect(page.getByText("Draft", { exact: true })).toBeVisible();
});

test("a double click on Save draft creates one post", async ({ page }) => {
  await fillField(page, "Title", "Saved once");
  await fillField(page, "Body", "Text");

  await page.getByRole("button", { name: "Save draft" }).dblclick({ delay: 20 });

  await expect(page.getByRole("status")).toHaveText("Post saved.");
  await page.goto("/admin/");
  await expect(page.getByRole("link", { name: "Saved once" })).toHaveCount(1);
});

test("leaving with unsaved text asks first", async ({ page }) => {
  await page.getByLabel("Body").pressSequentially("Unsaved");
  const dialogEvent = page.waitForEvent("dialog");

  await page.close({ runBeforeUnload: true });

  expect((await dialogEvent).type()).toBe("beforeunload");
});

test("a translation starts as a copy and is linked to its original", async ({ page }) => {
  await page.goto("/admin/");
  await page.getByRole("link", { name: "Passkeys are replacing passwords" }).click();
  await page.getByRole("link", { name: "Add a translation" }).click();

  await page.getByLabel("Language").selectOption("Deutsch");
  await clickButton(page, "Save draft");

  await expect(page.getByRole("link", { name: "The original of this translation" })).toBeVisible();
  await expect(page.getByLabel("Title")).toHaveValue("Passkeys are replacing passwords");
});

test("a post is deleted after confirmation", async ({ page }) => {
  await fillField(page, "Title", "Mistaken post");
  await fillField(page, "Body", "Text");
  await clickButton(page, "Save draft");

  await page.getByRole("link", { name: "Delete post" }).click();
  await clickButton(page, "Delete post");

  await expect(page.getByRole("status")).toHaveText("Post deleted.");
  await expect(page.getByRole("link", { name: "Mistaken post" })).toBeHidden();
});
