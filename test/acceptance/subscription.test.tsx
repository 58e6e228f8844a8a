import { screen } from "@testing-library/react-native";

import { pressButton, signIn, signUp } from "@/test/actions";
import { renderApp } from "@/test/render";

import { createAccount, createPhone, generateCredentials } from "./harness";

it("acceptance 2: Connect is refused without a plan", async () => {
  const { email, password } = await createAccount({ subscribed: false });
  const phone = createPhone();
  await renderApp(phone);
  await signIn(email, password);
  await pressButton("Not now");

  await pressButton("Connect");

  expect(await screen.findByText("Subscription required")).toBeOnTheScreen();
  expect((await phone.tunnel.getStatus()).state).toBe("disconnected");
});

it("registers the phone once a new account's purchase is active", async () => {
  const { email, password } = generateCredentials();
  await renderApp(createPhone());
  await signUp(email, password);

  await pressButton("Subscribe");

  await pressButton("Devices");
  expect(await screen.findByText("Android · This phone")).toBeOnTheScreen();
});
