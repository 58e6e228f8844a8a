/**
 * Phones that talk to the real server of globalSetup.ts: its API, PostgreSQL, Redis and worker.
 * The tunnel, the store and the phone's other platform services are fakes.
 */

import { randomUUID } from "node:crypto";

import { createFakeBilling, createFakeReceipt } from "@/dev/fakes/billing";
import type { Credentials } from "@/features/auth/schemas";
import { createApiServices } from "@/services/api/createApiServices";
import { unwrapResponse } from "@/services/api/errors";
import type { Fetch } from "@/services/api/transport";
import { createTestServices } from "@/test/services";

/** Set by test/environment.js. */
declare const nodeFetch: Fetch;

export const API_URL = String(process.env.ACCEPTANCE_API_URL);

/** A fresh install. Pass it to `renderApp`, or call its `api` to arrange data without a screen. */
export function createPhone() {
  const { fakeApi, storeKit, ...services } = createTestServices({ signedIn: false });
  const { config, secureStorage } = services;
  let isApiReachable = true;
  const fetch: Fetch = (url, init) =>
    isApiReachable ? nodeFetch(url, init) : Promise.reject(new TypeError("Network request failed"));
  const { api, session } = createApiServices({ apiUrl: API_URL, fetch, secureStorage });

  return {
    ...services,
    api,
    session,
    billing: createFakeBilling({ api, apiUrl: API_URL, fetch }),
    config: { ...config, apiUrl: API_URL },
    setApiReachable: (isReachable: boolean) => {
      isApiReachable = isReachable;
    },
  };
}

export function generateCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: "correct horse battery" };
}

/** Creates an account through the API, with an active subscription unless `subscribed` is false. */
export async function createAccount({ subscribed = true } = {}): Promise<Credentials> {
  const { api, session } = createPhone();
  const credentials = generateCredentials();
  await session.startSession(
    await unwrapResponse(api.POST("/auth/sign-up", { body: { ...credentials, language: "en" } })),
  );
  if (subscribed) {
    const receipt = createFakeReceipt("yearly", await session.getAccountId(), Date.now() - 60_000);
    await unwrapResponse(
      api.POST("/subscription/verify", { body: { store: "app_store", receipt } }),
    );
  }
  return credentials;
}

/** A phone that has signed in and registered as `name` through the API. */
export async function createSignedInPhone(credentials: Credentials, name = "Test phone") {
  const phone = createPhone();
  const { api, device, session, tunnel } = phone;
  await session.startSession(
    await unwrapResponse(api.POST("/auth/sign-in", { body: credentials })),
  );
  const publicKey = await tunnel.getPublicKey(await session.getAccountId());
  await unwrapResponse(
    api.POST("/devices", { body: { ...device, name, wg_public_key: publicKey } }),
  );
  return phone;
}
