/** The breach monitor on the real server. server/dev/ runs the source and defines its addresses. */

import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@/test/actions";
import { renderScreen } from "@/test/render";

import { createAccount, createSignedInPhone } from "./harness";

async function checkAddress(email: string) {
  const phone = await createSignedInPhone(await createAccount());
  await renderScreen("BreachMonitor", phone);
  await fillField("Email", email);
  await pressButton("Check");
  return phone;
}

it("acceptance 9: lists the names and dates of a known address's breaches", async () => {
  await checkAddress("breached@example.com");

  expect(await screen.findByText("Example Shop")).toBeOnTheScreen();
  expect(screen.getByText("Nov 14, 2023")).toBeOnTheScreen();
  expect(screen.getByText("Example Forum")).toBeOnTheScreen();
  expect(screen.getByText("May 1, 2020")).toBeOnTheScreen();
});

it("acceptance 9: finds no breaches for an unknown address", async () => {
  await checkAddress("unknown@example.com");

  expect(await screen.findByText("No breaches found")).toBeOnTheScreen();
});

it("says to try again later when the source answers 429", async () => {
  await checkAddress("busy@example.com");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Try again later/);
});

it("keeps a result and its alert switch across a restart", async () => {
  const phone = await checkAddress("breached@example.com");
  await pressControl("switch", "Alert me to new breaches");
  await screen.findByRole("switch", { checked: true, disabled: false });
  screen.unmount();

  await renderScreen("BreachMonitor", phone);
  await pressButton("breached@example.com");

  expect(screen.getByRole("switch", { name: "Alert me to new breaches" })).toBeChecked();
});
