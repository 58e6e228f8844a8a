import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderApp, renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

let services;

beforeEach(() => {
  services = createTestServices();
});

function getAccountLanguages() {
  return services.fakeApi.getRequests("PATCH /account").map(({ body }) => body.language);
}

it("follows a regional variant of the phone's language by default", async () => {
  services.locale.getLanguageTags.mockReturnValue(["pt-BR"]);

  await renderScreen("LanguageSettings", services);

  expect(await screen.findByRole("radio", { checked: true })).toHaveTextContent(/Português/);
});

it("keeps a selected language after a restart", async () => {
  await renderScreen("LanguageSettings", services);
  await pressControl("radio", "Deutsch");

  screen.unmount();
  await renderScreen("LanguageSettings", services);

  expect(await screen.findByRole("radio", { name: "Deutsch" })).toBeChecked();
});

it("stores the language on the account, for emails", async () => {
  await renderScreen("LanguageSettings", services);

  await pressControl("radio", "日本語");

  await waitFor(() => expect(getAccountLanguages()).toEqual(["ja"]));
});

it("does not reload for a language of the same direction", async () => {
  await renderScreen("LanguageSettings", services);

  await pressControl("radio", "Français");

  expect(services.locale.reloadApp).not.toHaveBeenCalled();
});

it("reloads right-to-left for Arabic and leaves the tunnel connected", async () => {
  services.tunnel.emitStatus(STATUSES.connected);
  await renderScreen("LanguageSettings", services);

  await pressControl("radio", "العربية");
  await pressButton("Restart now");

  await waitFor(() => expect(services.locale.getDirection()).toBe("rtl"));
  expect((await services.tunnel.getStatus()).state).toBe("connected");
});

it("reloads only once if the system does not change the direction", async () => {
  services.locale.getLanguageTags.mockReturnValue(["ar-EG"]);
  services.locale.reloadApp.mockResolvedValue();
  await renderApp(services);

  screen.unmount();
  await renderApp(services);

  expect(services.locale.reloadApp).toHaveBeenCalledTimes(1);
});
