/** What a screen reader needs from the controls of every screen. */

import { isHiddenFromAccessibility, render, screen } from "@testing-library/react-native";
import { Pressable, View } from "react-native";

import { pressButton } from "@/test/actions";
import { buildBreachCheck, buildPost, servePosts } from "@/test/contentFixtures";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderApp, renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";
import { createTunnelTestServices } from "@/test/tunnel";

const SIGNED_IN_SCREENS = [
  "Home",
  "Shield",
  "Monitor",
  "Blog",
  "Account",
  "AppearanceSettings",
  "BatteryHelp",
  "BreachMonitor",
  "ChangeEmail",
  "ChangePassword",
  "ConnectionSettings",
  "DeleteAccount",
  "Devices",
  "Help",
  "History",
  "LanguageSettings",
  "NotificationSettings",
  "Privacy",
  "SecuritySettings",
  "Servers",
  "Settings",
  "SplitTunneling",
  "Subscription",
] as const;

/** Counts the pressables and text inputs that lack a role, a name or a checked state. */
function countUndescribedControls() {
  const name = /\S/;
  const describedControls = [
    ...screen.getAllByRole(/^(button|link|tab)$/, { name }),
    ...["radio", "switch"].flatMap((role) => [
      ...screen.queryAllByRole(role, { name, checked: true }),
      ...screen.queryAllByRole(role, { name, checked: false }),
    ]),
    ...screen.queryAllByLabelText(name).filter((element) => element.type === "TextInput"),
  ];
  const controls = screen.root.findAll(
    (element) =>
      (element.type === "TextInput" || (element.type === "View" && element.props.onClick)) &&
      !isHiddenFromAccessibility(element),
  );
  return controls.filter((control) => !describedControls.includes(control)).length;
}

it("counts a pressable without a role", () => {
  render(
    <View>
      <Pressable role="button" aria-label="Save" />
      <Pressable aria-label="Delete" />
    </View>,
  );

  expect(countUndescribedControls()).toBe(1);
});

it.each(SIGNED_IN_SCREENS)("describes every control of %s", async (name) => {
  const services = createTunnelTestServices({ status: STATUSES.blocked });
  servePosts(services.fakeApi, [buildPost()]);
  services.fakeApi.setResponse("GET /breach/checks", {
    checks: [buildBreachCheck()],
    remaining_check_count: 9,
  });

  await renderScreen(name, services);

  expect(countUndescribedControls()).toBe(0);
});

it("describes every control of Welcome", async () => {
  await renderApp(createTestServices({ signedIn: false }));

  expect(countUndescribedControls()).toBe(0);
});

it.each(["Sign in", "Get started"])("describes every control of the %s form", async (label) => {
  await renderApp(createTestServices({ signedIn: false }));

  await pressButton(label);

  expect(countUndescribedControls()).toBe(0);
});
