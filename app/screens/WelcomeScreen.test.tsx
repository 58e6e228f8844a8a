import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/actions";
import { renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";

it("says what is and is not collected on a fresh install", async () => {
  await renderApp(createTestServices({ signedIn: false }));

  expect(await screen.findByText("What we never collect")).toBeOnTheScreen();
  expect(screen.getByText("What we keep")).toBeOnTheScreen();
});

it("opens Help while signed out and offline", async () => {
  const services = createTestServices({ signedIn: false });
  services.fakeApi.setReachable(false);
  await renderApp(services);

  await pressButton("Help");

  expect(await screen.findByText(/support@example.com/)).toBeOnTheScreen();
});
