import { act, screen } from "@testing-library/react-native";

import { pressButton } from "@/test/actions";
import { buildSubscription } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

const CANCELED_SUBSCRIPTION = buildSubscription(
  { renewing_stores: [] },
  { status: "canceled", cancel_at_period_end: true },
);
const NO_ACCESS = { has_access: false, access_expires_at: null };

async function renderSubscription(summary) {
  const services = createTestServices();
  jest.spyOn(services.billing, "openManagePage").mockResolvedValue();
  services.fakeApi.setResponse("GET /subscription", summary);
  await renderScreen("Subscription", services);
  return services;
}

it("shows an active plan with its renewal date, and does not sell another", async () => {
  await renderSubscription(buildSubscription());

  expect(await screen.findByText("Active")).toBeOnTheScreen();
  expect(screen.getByText("Renews on")).toBeOnTheScreen();
  expect(screen.getByText("Mar 15, 2099")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

it("offers the plans after expiry", async () => {
  await renderSubscription(
    buildSubscription({ ...NO_ACCESS, renewing_stores: [] }, { status: "expired" }),
  );

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
});

it("names the end of the grace period while a payment is past due", async () => {
  await renderSubscription(buildSubscription({}, { status: "past_due" }));

  expect(await screen.findByText(/payment method by Mar 18, 2099/)).toBeOnTheScreen();
});

it("says that the VPN cannot connect after the grace period", async () => {
  await renderSubscription(buildSubscription(NO_ACCESS, { status: "past_due" }));

  expect(await screen.findByText(/can't connect until you update/)).toBeOnTheScreen();
});

it("opens the store's page after Cancel is confirmed", async () => {
  const services = await renderSubscription(buildSubscription());

  await pressButton("Cancel subscription");
  await pressButton("Continue to store");

  expect(services.billing.openManagePage).toHaveBeenCalledWith(
    "https://apps.apple.com/account/subscriptions",
  );
});

it("stays in the app when Cancel is not confirmed", async () => {
  const services = await renderSubscription(buildSubscription());

  await pressButton("Cancel subscription");
  await pressButton("Keep subscription");

  expect(services.billing.openManagePage).not.toHaveBeenCalled();
});

it("shows a cancellation when the user returns from the store", async () => {
  const services = await renderSubscription(buildSubscription());
  await screen.findByText("Active");
  act(() => services.appState.setStatus("background"));
  services.fakeApi.setResponse("GET /subscription", CANCELED_SUBSCRIPTION);

  act(() => services.appState.setStatus("active"));

  expect(await screen.findByText("Canceled")).toBeOnTheScreen();
  expect(screen.getByText("Access ends on")).toBeOnTheScreen();
});

it("has nothing to cancel for complimentary access", async () => {
  await renderSubscription(
    buildSubscription(
      { renewing_stores: [] },
      { store: "complimentary", plan: null, manage_url: null },
    ),
  );

  expect(await screen.findByText("Complimentary access")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Cancel subscription" })).toBeNull();
});
