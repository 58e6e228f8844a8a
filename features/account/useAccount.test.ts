import { screen } from "@testing-library/react-native";

import { TEST_ACCOUNT } from "@/test/fixtures";
import { flushPromises, renderHookWithProviders } from "@/test/render";
import { createTestServices } from "@/test/services";

import { useAccountSync } from "./useAccount";

let services;

beforeEach(() => {
  services = createTestServices();
});

async function launchWithAccountLanguage(language) {
  services.fakeApi.setResponse("GET /account", { ...TEST_ACCOUNT, language });
  await renderHookWithProviders(useAccountSync, services);
  await flushPromises();
  screen.unmount();
}

function getSentLanguages() {
  return services.fakeApi.getRequests("PATCH /account").map(({ body }) => body.language);
}

it("copies the app's language to an account that has another", async () => {
  await launchWithAccountLanguage("de");

  expect(getSentLanguages()).toEqual(["en"]);
});

it("keeps a language that was chosen in the portal afterwards", async () => {
  await launchWithAccountLanguage("en");

  await launchWithAccountLanguage("de");

  expect(getSentLanguages()).toEqual([]);
});

it("repeats a failed copy at the next launch", async () => {
  services.fakeApi.setError("PATCH /account", 503, "service_unavailable");
  await launchWithAccountLanguage("de");

  await launchWithAccountLanguage("de");

  expect(getSentLanguages()).toEqual(["en", "en"]);
});
