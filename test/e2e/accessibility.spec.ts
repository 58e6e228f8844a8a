// Runs axe on every portal and editor page: light on a desktop, and dark on a small phone.
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import logins from "@/dev/logins.json";

import { clickButton, fillField, requestResetLink, signIn } from "./actions";
import { test } from "./fixtures";

const DISPLAYS = [
  { colorScheme: "light", width: 1280, height: 800 },
  { colorScheme: "dark", width: 320, height: 568 },
] as const;

/** Each page is `path` as seen by `account`, or the page that `linkNames` lead to from there. */
const PAGES = [
  { path: "/portal/sign-in" },
  { path: "/portal/forgot-password" },
  { path: "/portal/reset-password/expired" },
  { path: "/portal/privacy" },
  { path: "/portal/missing" },
  { path: "/portal/", account: logins.no_plan },
  { path: "/portal/?language=ar", account: logins.five_devices },
  { path: "/portal/", account: logins.five_devices, linkNames: ["Pixel 9"] },
  { path: "/portal/email", account: logins.subscriber },
  { path: "/portal/password", account: logins.subscriber },
  { path: "/portal/delete", account: logins.subscriber },
  { path: "/admin/posts/new", account: logins.subscriber },
  { path: "/admin/", account: logins.editor },
  { path: "/admin/?q=no-such-title", account: logins.editor },
  { path: "/admin/", account: logins.editor, linkNames: ["Web shield"] },
  { path: "/admin/", account: logins.editor, linkNames: ["Web shield", "Delete post"] },
];

async function findProblems(page: Page) {
  await page.waitForLoadState();
  const problems = [];
  for (const { colorScheme, width, height } of DISPLAYS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    // Legacy mode skips the extra page that axe needs only for cross-origin frames.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    problems.push(...violations.map(({ id, nodes }) => `${colorScheme}: ${id}: ${nodes[0]?.html}`));
    const contentWidth = await page.locator("html").evaluate((element) => element.scrollWidth);
    if (contentWidth > width) problems.push(`${colorScheme}: horizontal overflow`);
  }
  return problems;
}

for (const { path, account, linkNames = [] } of PAGES) {
  const title = `${[path, ...linkNames].join(" > ")} is accessible to ${account?.email ?? "a visitor"}`;

  test(title, async ({ page }) => {
    if (account) await signIn(page, account);

    await page.goto(path);
    for (const name of linkNames) await page.getByRole("link", { name }).click();

    expect(await findProblems(page)).toEqual([]);
  });
}

test("the reset form is accessible with errors", async ({ page, backend, account }) => {
  await page.goto(await requestResetLink(page, backend, account.email));

  await clickButton(page, "Change password");

  await expect(page.getByRole("alert")).toBeVisible();
  expect(await findProblems(page)).toEqual([]);
});

test("the new post form is accessible with errors", async ({ page }) => {
  await signIn(page, logins.editor, "/admin/posts/new");

  await fillField(page, "Title", " ");
  await fillField(page, "Body", " ");
  await clickButton(page, "Save draft");

  await expect(page.getByText("Enter a title.")).toBeVisible();
  expect(await findProblems(page)).toEqual([]);
});
