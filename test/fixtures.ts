/** API resources for tests. */

import type { Device } from "@/features/devices/useDevices";
import type { AccessSummary, Subscription } from "@/features/subscription/useSubscription";
import type { ApiSchemas } from "@/services/api/client";
import type { Tokens } from "@/services/session.service";

export const TEST_ACCOUNT: ApiSchemas["AccountResponse"] = {
  id: "0b6f6c1e-5f0a-4c55-9d57-3f1f0c7a0001",
  email: "user@example.com",
  display_name: null,
  language: "en",
  created_at: "2027-01-01T00:00:00Z",
};

export const TEST_SERVERS = ["New York", "Dallas"].map((city, index) => ({
  id: `server-${index + 1}`,
  city,
  country: "US",
  host: `192.0.2.${index + 1}`,
  public_key: btoa(String(index + 1).repeat(32)),
  port: 51820,
  fallback_port: 443,
  load_pct: 20 * (index + 1),
  online: true,
}));

let tokenCount = 0;

/** Unsigned tokens, different on each call. The app only decodes them. */
export function buildTokens({
  accountId = TEST_ACCOUNT.id,
  expiresAt = "2099-01-01",
} = {}): Tokens {
  tokenCount += 1;
  const claims = { sub: accountId, exp: Date.parse(expiresAt) / 1000, jti: tokenCount };
  return {
    access_token: `header.${btoa(JSON.stringify(claims))}.signature`,
    refresh_token: `refresh-${tokenCount}`,
  };
}

export const NO_SUBSCRIPTION: AccessSummary = {
  has_access: false,
  access_expires_at: null,
  renewing_stores: [],
  subscription: null,
};

/** The body of `GET /subscription` for an active yearly App Store plan. */
export function buildSubscription(
  summaryChanges: Partial<AccessSummary> = {},
  subscriptionChanges: Partial<Subscription> = {},
): AccessSummary {
  return {
    has_access: true,
    access_expires_at: "2099-03-18T12:00:00Z",
    renewing_stores: ["app_store"],
    subscription: {
      store: "app_store",
      plan: "yearly",
      status: "active",
      current_period_end: "2099-03-15T12:00:00Z",
      cancel_at_period_end: false,
      manage_url: "https://apps.apple.com/account/subscriptions",
      ...subscriptionChanges,
    },
    ...summaryChanges,
  };
}

/** This phone, unless `changes` says otherwise. */
export function buildDevice(changes: Partial<Device> = {}): Device {
  return {
    id: "device-1",
    name: "Test phone",
    platform: "android",
    wg_public_key: btoa("k".repeat(32)),
    assigned_ip: "10.64.1.0",
    assigned_ipv6: "fd53:7473:6964::a40:100",
    last_seen_date: "2027-01-05",
    is_current: true,
    ...changes,
  };
}
