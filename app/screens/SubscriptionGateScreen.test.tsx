import { act, screen, waitFor } from "@testing-library/react-native";

import { ACTIVATION_TIMEOUT_MS } from "@/features/subscription/purchases";
import { createBilling } from "@/services/billing.service";
import { pressButton, pressControl } from "@/test/actions";
import { TRANSACTION } from "@/test/fakes/fakeStoreKit";
import { buildSubscription, NO_SUBSCRIPTION, TEST_ACCOUNT } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";
import { advanceTime, enableFakeTimers } from "@/test/tunnel";

const PENDING_SUBSCRIPTION = buildSubscription(
  { has_access: false, access_expires_at: null, renewing_stores: [] },
  { status: "pending" },
);

let services;

beforeEach(() => {
  services = createTestServices();
  services.storage.items.delete("registration");
  services.fakeApi.setResponse("GET /subscription", NO_SUBSCRIPTION);
  services.fakeApi.setResponse("POST /subscription/verify", () => {
    services.fakeApi.setResponse("GET /subscription", buildSubscription());
    return PENDING_SUBSCRIPTION;
  });
});

afterEach(() => {
  jest.useRealTimers();
});

function findHome() {
  return screen.findByRole("button", { name: "Connect" });
}

describe("the offer", () => {
  it("gives a screen reader the yearly price and saving", async () => {
    await renderScreen("SubscriptionGate", services);

    expect(await screen.findByRole("radio", { name: "Yearly" })).toHaveAccessibilityValue({
      text: /per year, Save \d+%$/,
    });
  });

  it("shows the store's prices, the yearly saving and the renewal terms", async () => {
    await renderScreen("SubscriptionGate", services);

    expect(await screen.findByText("$60.00 per year")).toBeOnTheScreen();
    expect(screen.getByText("$10.00 per month")).toBeOnTheScreen();
    expect(screen.getByText("Save 50%")).toBeOnTheScreen();
    expect(screen.getByText(/Renews automatically/)).toBeOnTheScreen();
  });

  it("can be dismissed", async () => {
    await renderScreen("SubscriptionGate", services);

    await pressButton("Not now");

    expect(await findHome()).toBeOnTheScreen();
  });

  it("loads the plans again after a store error", async () => {
    services.storeKit.getProducts.mockRejectedValueOnce(new Error("No connection"));
    await renderScreen("SubscriptionGate", services);

    await pressButton("Try again");

    expect(await screen.findByText("$60.00 per year")).toBeOnTheScreen();
  });

  it("offers support and Restore, but no purchase, on a phone without a store", async () => {
    await renderScreen("SubscriptionGate", { ...services, billing: createBilling(null) });

    expect(await screen.findByText("The store is unavailable")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Contact support" })).toBeEnabled();
    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
  });

  it("says so when the phone forbids purchases", async () => {
    services.storeKit.canMakePayments.mockReturnValue(false);

    await renderScreen("SubscriptionGate", services);

    expect(await screen.findByText(/Purchases are turned off/)).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  it("buys the selected plan for this account", async () => {
    await renderScreen("SubscriptionGate", services);

    await pressControl("radio", "Monthly");
    await pressButton("Subscribe");
    await findHome();

    expect(services.storeKit.purchaseProduct).toHaveBeenCalledWith(
      "com.stateside.vpn.monthly",
      TEST_ACCOUNT.id,
    );
  });

  it("polls until it is active, then opens Home and registers the phone", async () => {
    await renderScreen("SubscriptionGate", services);

    await pressButton("Subscribe");

    expect(await findHome()).toBeOnTheScreen();
    await waitFor(() => expect(services.fakeApi.getRequests("POST /devices")).toHaveLength(1));
  });

  it("says not to buy again when it is still pending at the timeout", async () => {
    enableFakeTimers();
    services.fakeApi.setResponse("POST /subscription/verify", PENDING_SUBSCRIPTION);
    await renderScreen("SubscriptionGate", services);
    await pressButton("Subscribe");

    await advanceTime(ACTIVATION_TIMEOUT_MS);

    expect(await screen.findByText(/taking longer than usual.*Don't buy again/)).toBeOnTheScreen();
  });

  it("shows no error when the user closes the store's sheet", async () => {
    services.storeKit.purchaseProduct.mockResolvedValue({ status: "canceled" });
    await renderScreen("SubscriptionGate", services);

    await pressButton("Subscribe");

    expect(await screen.findByRole("button", { name: "Subscribe", busy: false })).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("says when it awaits approval", async () => {
    services.storeKit.purchaseProduct.mockResolvedValue({ status: "pending" });
    await renderScreen("SubscriptionGate", services);

    await pressButton("Subscribe");

    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  });

  it("opens Home when the store delivers it later", async () => {
    services.fakeApi.setResponse("POST /subscription/verify", buildSubscription());
    await renderScreen("SubscriptionGate", services);

    await act(async () => services.storeKit.emitTransaction(TRANSACTION));

    expect(await findHome()).toBeOnTheScreen();
  });

  it("is not started while the API is unreachable", async () => {
    await renderScreen("SubscriptionGate", services);
    services.fakeApi.setReachable(false);

    await pressButton("Subscribe");

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(services.storeKit.purchaseProduct).not.toHaveBeenCalled();
  });

  it("stays unfinished when the server does not accept it", async () => {
    services.fakeApi.setError("POST /subscription/verify", 503, "store_unavailable");
    await renderScreen("SubscriptionGate", services);

    await pressButton("Subscribe");

    expect(await screen.findByText(/Your purchase went through/)).toBeOnTheScreen();
    expect(services.storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  it("is submitted and finished at the next start if it was left unfinished", async () => {
    services.storeKit.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    await renderScreen("SubscriptionGate", services);

    await waitFor(() =>
      expect(services.storeKit.finishTransaction).toHaveBeenCalledWith(TRANSACTION.transactionId),
    );
    expect(services.fakeApi.getRequests("POST /subscription/verify")[0].body).toEqual({
      store: "app_store",
      receipt: TRANSACTION.signedTransaction,
    });
  });
});

describe("Restore", () => {
  it("opens Home when the store has a purchase", async () => {
    services.storeKit.restorePurchases.mockResolvedValue([TRANSACTION]);
    await renderScreen("SubscriptionGate", services);

    await pressButton("Restore purchases");

    expect(await findHome()).toBeOnTheScreen();
  });

  it("says when there is nothing to restore", async () => {
    await renderScreen("SubscriptionGate", services);

    await pressButton("Restore purchases");

    expect(await screen.findByText(/No active subscription was found/)).toBeOnTheScreen();
  });

  it("says when the purchase belongs to another account", async () => {
    services.storeKit.restorePurchases.mockResolvedValue([TRANSACTION]);
    services.fakeApi.setError("POST /subscription/verify", 409, "purchase_in_use");
    await renderScreen("SubscriptionGate", services);

    await pressButton("Restore purchases");

    expect(await screen.findByText(/belongs to another Stateside account/)).toBeOnTheScreen();
  });

  it("finds the account's subscription on a phone without a store", async () => {
    await renderScreen("SubscriptionGate", { ...services, billing: createBilling(null) });
    services.fakeApi.setResponse("GET /subscription", buildSubscription());

    await pressButton("Restore purchases");

    expect(await findHome()).toBeOnTheScreen();
  });
});
