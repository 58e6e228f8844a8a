/** What a user does on a screen. Each action waits for its control to appear. */

import { fireEvent, screen } from "@testing-library/react-native";

import { flushPromises } from "./render";

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushPromises();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

/** React Navigation gives a tab the role `button` on iOS and `tab` on Android. */
export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name }));
  await flushPromises();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

/** Starts on Welcome. */
export async function signIn(email: string, password: string) {
  await pressButton("Sign in");
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

/** Starts on Welcome. */
export async function signUp(email: string, password: string) {
  await pressButton("Get started");
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Create account");
}
