import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";

import { pressButton } from "@/test/actions";
import { renderApp, renderWithProviders } from "@/test/render";
import { createTestServices } from "@/test/services";
import { Text } from "@/ui";

jest.mock("expo-splash-screen");

beforeEach(() => {
  SplashScreen.hide.mockClear();
});

it("keeps the splash while stored state is loading", async () => {
  const services = createTestServices();
  jest.spyOn(services.secureStorage, "getItem").mockReturnValue(new Promise(() => {}));

  await renderApp(services);

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it("hides the splash once the first screen is shown", async () => {
  await renderApp(createTestServices());

  await screen.findByRole("button", { name: "Connect" });
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it("recovers from a rendering error on retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const getContent = jest.fn(() => {
    throw new Error("Rendering failed");
  });
  const Content = () => <Text>{getContent()}</Text>;
  await renderWithProviders(<Content />, createTestServices());
  await screen.findByText("Stateside ran into a problem");
  getContent.mockReturnValue("Recovered");

  await pressButton("Try again");

  expect(await screen.findByText("Recovered")).toBeOnTheScreen();
});

it("asks for the password after a reinstall that kept the keychain", async () => {
  const services = createTestServices();
  services.storage.items.clear();

  await renderApp(services);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
