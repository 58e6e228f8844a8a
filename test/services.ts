/** A phone for tests: in-memory fakes of the platform, behind the real API client and Billing. */

import { Platform } from "react-native";

import { createApiServices } from "@/services/api/createApiServices";
import { createBilling } from "@/services/billing.service";
import type { Services } from "@/services/ServicesContext";

import { createFakeApi, type FakeApi } from "./fakes/fakeApi";
import { createFakeAppState } from "./fakes/fakeAppState";
import { createFakeBiometrics } from "./fakes/fakeBiometrics";
import { createFakeLocale } from "./fakes/fakeLocale";
import { createFakeNetwork } from "./fakes/fakeNetwork";
import { createFakePush } from "./fakes/fakePush";
import { createFakeStorage } from "./fakes/fakeStorage";
import { createFakeStoreKit } from "./fakes/fakeStoreKit";
import { createFakeTunnel } from "./fakes/fakeTunnel";
import {
  buildDevice,
  buildSubscription,
  buildTokens,
  TEST_ACCOUNT,
  TEST_SERVERS,
} from "./fixtures";

const API_URL = "https://api.stateside.invalid";

function setDefaultResponses({ setResponse }: FakeApi): void {
  setResponse("POST /auth/sign-in", () => buildTokens());
  setResponse("POST /auth/sign-out", null);
  setResponse("GET /account", TEST_ACCOUNT);
  setResponse("PATCH /account", ({ body }) => Object.assign({}, TEST_ACCOUNT, body));
  setResponse("GET /subscription", buildSubscription());
  setResponse("GET /devices", { devices: [buildDevice()], max_device_count: 5 });
  setResponse("POST /devices", buildDevice());
  setResponse("GET /servers", { servers: TEST_SERVERS });
  setResponse("GET /network/info", {
    ip_address: "198.51.100.7",
    city: null,
    country: null,
    isp: null,
    server_id: null,
  });
  setResponse("GET /posts", { posts: [], next_cursor: null });
  setResponse("GET /breach/checks", { checks: [], remaining_check_count: 10 });
  setResponse("GET /alerts", { alerts: [] });
}

/** Signed in, subscribed and registered. With `signedIn: false`, it has no account data. */
export function createTestServices({ signedIn = true } = {}) {
  const fakeApi = createFakeApi();
  const storeKit = createFakeStoreKit();
  const storage = createFakeStorage();
  const secureStorage = createFakeStorage();
  setDefaultResponses(fakeApi);
  storage.seedItem("hasLaunched", true);

  if (signedIn) {
    const { id, assigned_ip } = buildDevice();
    secureStorage.seedItem("session", { tokens: buildTokens() });
    secureStorage.seedItem("profile", { profile: TEST_ACCOUNT });
    storage.seedItem("registration", { registration: { id, assigned_ip } });
  }

  const services = {
    ...createApiServices({ apiUrl: API_URL, fetch: fakeApi.fetch, secureStorage }),
    appState: createFakeAppState(),
    billing: createBilling(storeKit),
    biometrics: createFakeBiometrics(),
    config: { apiUrl: API_URL, supportEmail: "support@example.com", appVersion: "1.2.3" },
    device: { name: "Test phone", platform: Platform.OS === "ios" ? "ios" : "android" },
    links: {
      openWebPage: jest.fn(async (_url: string) => {}),
      openExternalUrl: jest.fn(async (_url: string) => {}),
    },
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    push: createFakePush(),
    secureStorage,
    sharing: {
      shareJsonFile: jest.fn(async (_fileName: string, _json: string) => {}),
      deleteSharedFiles: jest.fn(),
    },
    storage,
    tunnel: createFakeTunnel(),
  } satisfies Services;

  return { ...services, fakeApi, storeKit };
}

export type TestServices = ReturnType<typeof createTestServices>;
