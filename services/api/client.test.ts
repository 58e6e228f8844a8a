import { createErrorResponse, createFakeApi } from "@/test/fakes/fakeApi";
import { createFakeStorage } from "@/test/fakes/fakeStorage";
import { buildTokens, TEST_ACCOUNT } from "@/test/fixtures";

import { createApiServices } from "./createApiServices";
import { unwrapResponse } from "./errors";
import { REQUEST_TIMEOUT_MS } from "./transport";

/** The fake API accepts only `freshTokens`, which a refresh returns. */
function createClient(storedTokens = buildTokens()) {
  const fakeApi = createFakeApi();
  const secureStorage = createFakeStorage();
  const freshTokens = buildTokens();
  const respondIfAuthorized = ({ authorization }) =>
    authorization === `Bearer ${freshTokens.access_token}`
      ? TEST_ACCOUNT
      : createErrorResponse(401, "unauthorized");
  secureStorage.seedItem("session", { tokens: storedTokens });
  fakeApi.setResponse("POST /auth/refresh", freshTokens);
  fakeApi.setResponse("GET /account", respondIfAuthorized);
  fakeApi.setResponse("PATCH /account", respondIfAuthorized);

  const { api, session } = createApiServices({
    apiUrl: "https://api.stateside.invalid",
    fetch: fakeApi.fetch,
    secureStorage,
  });
  const getAccount = () => unwrapResponse(api.GET("/account"));
  return { api, fakeApi, freshTokens, getAccount, secureStorage, session };
}

afterEach(() => {
  jest.useRealTimers();
});

describe("token refresh", () => {
  it("repeats a request, with its body, after a 401", async () => {
    const { api, fakeApi } = createClient();

    const account = await unwrapResponse(api.PATCH("/account", { body: { language: "de" } }));

    expect(account).toEqual(TEST_ACCOUNT);
    expect(fakeApi.getRequests("PATCH /account")[1].body).toEqual({ language: "de" });
  });

  it("shares one refresh between concurrent requests", async () => {
    const { fakeApi, getAccount } = createClient();

    await Promise.all([getAccount(), getAccount(), getAccount()]);

    expect(fakeApi.getRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("stores the rotated tokens", async () => {
    const { freshTokens, getAccount, secureStorage } = createClient();

    await getAccount();

    expect(JSON.parse(secureStorage.items.get("session"))).toEqual({ tokens: freshTokens });
  });

  it("refreshes an expired token without sending it", async () => {
    const { fakeApi, getAccount } = createClient(buildTokens({ expiresAt: "2020-01-01" }));

    await getAccount();

    expect(fakeApi.getRequests("GET /account")).toHaveLength(1);
  });

  it("does not refresh for each request when the phone's clock is ahead", async () => {
    jest.useFakeTimers({ now: new Date("2100-01-01"), doNotFake: ["nextTick", "queueMicrotask"] });
    const { fakeApi, getAccount } = createClient();

    await getAccount();
    await getAccount();

    expect(fakeApi.getRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("refreshes only once when the new token is refused too", async () => {
    const { fakeApi, getAccount } = createClient();
    fakeApi.setError("GET /account", 401, "unauthorized");

    await expect(getAccount()).rejects.toMatchObject({ status: 401 });

    expect(fakeApi.getRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("ends the session with the API's reason when the refresh is refused", async () => {
    const { fakeApi, getAccount, session } = createClient();
    fakeApi.setError("POST /auth/refresh", 401, "device_removed");

    await expect(getAccount()).rejects.toMatchObject({ status: 401 });

    expect(await session.isSignedIn()).toBe(false);
    expect(await session.getEndReason()).toBe("device_removed");
  });

  it.each([
    ["offline", () => Promise.reject(new TypeError("Network request failed"))],
    ["service_unavailable", () => createErrorResponse(503, "service_unavailable")],
    ["rate_limited", () => createErrorResponse(429, "rate_limited")],
  ])("stays signed in when the refresh fails with %s", async (code, respond) => {
    const { fakeApi, getAccount, session } = createClient();
    fakeApi.setResponse("POST /auth/refresh", respond);

    await expect(getAccount()).rejects.toMatchObject({ code });

    expect(await session.isSignedIn()).toBe(true);
  });

  it("stays signed in when the connection drops before the body of a refresh", async () => {
    const { fakeApi, getAccount, session } = createClient();
    fakeApi.setResponse("POST /auth/refresh", new Response("", { status: 200 }));

    await expect(getAccount()).rejects.toThrow();

    expect(await session.isSignedIn()).toBe(true);
  });

  it("stays signed out when a refresh completes after a sign-out", async () => {
    const { fakeApi, freshTokens, getAccount, session } = createClient();
    fakeApi.setResponse("POST /auth/refresh", async () => {
      await session.endSession("signed_out");
      return freshTokens;
    });

    await expect(getAccount()).rejects.toMatchObject({ status: 401 });

    expect(await session.isSignedIn()).toBe(false);
  });
});

describe("errors", () => {
  it("rejects with timeout when the API does not answer", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
    const { fakeApi, getAccount } = createClient();
    fakeApi.setResponse("GET /account", () => {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      return new Promise(() => {});
    });

    await expect(getAccount()).rejects.toMatchObject({ code: "timeout" });
  });

  it.each(["", '{"id": "0b6f'])("rejects the truncated body %j with offline", async (body) => {
    const { fakeApi, getAccount } = createClient();
    fakeApi.setResponse("GET /account", new Response(body, { status: 200 }));

    await expect(getAccount()).rejects.toMatchObject({ code: "offline" });
  });

  it("reports a proxy's error page as service_unavailable", async () => {
    const { fakeApi, getAccount } = createClient();
    fakeApi.setResponse("GET /account", new Response("<h1>Bad Gateway</h1>", { status: 502 }));

    await expect(getAccount()).rejects.toMatchObject({ code: "service_unavailable", status: 502 });
  });
});
