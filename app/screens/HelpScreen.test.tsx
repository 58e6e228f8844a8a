import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "@/test/actions";
import { renderApp, renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

it("shows the support contact and the version while signed out and offline", async () => {
  const services = createTestServices({ signedIn: false });
  services.fakeApi.setReachable(false);
  await renderApp(services);

  await pressButton("Help");

  expect(await screen.findByText(services.config.supportEmail)).toBeOnTheScreen();
  expect(screen.getByText(services.config.appVersion)).toBeOnTheScreen();
});

it("expands a question to its answer", async () => {
  await renderScreen("Help", createTestServices());

  fireEvent.press(
    screen.getByRole("button", { name: "Why do I have no internet?", expanded: false }),
  );

  expect(screen.getByText(/the kill switch blocks all traffic/)).toBeOnTheScreen();
});

it("starts an email to support", async () => {
  const services = createTestServices();
  await renderScreen("Help", services);

  fireEvent.press(screen.getByRole("link", { name: "Contact support" }));

  expect(services.links.openExternalUrl).toHaveBeenCalledWith(
    `mailto:${services.config.supportEmail}`,
  );
});

it("names the support address if the phone has no mail app", async () => {
  const services = createTestServices();
  services.links.openExternalUrl.mockRejectedValue(new Error("No activity"));
  await renderScreen("Help", services);

  fireEvent.press(screen.getByRole("link", { name: "Contact support" }));

  expect(
    await screen.findByText(`No mail app found. Write to us at ${services.config.supportEmail}.`),
  ).toBeOnTheScreen();
});
