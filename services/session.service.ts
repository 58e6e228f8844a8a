/** Keeps the sign-in's tokens in secure storage and refreshes them. */

import { jwtDecode } from "jwt-decode";
import createClient from "openapi-fetch";
import { z } from "zod";

import { logError } from "@/lib/errors";

import { ApiError, unwrapResponse } from "./api/errors";
import type { paths } from "./api/schema.generated";
import { type Fetch, sendRequest } from "./api/transport";
import type { StorageService } from "./storage.service";

const STORAGE_KEY = "tokens";

/** An access token with less than this time left is refreshed before it is used. */
const EXPIRY_MARGIN_MS = 30_000;

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export interface SessionService {
  hasTokens: () => Promise<boolean>;
  saveTokens: (tokens: Tokens) => Promise<void>;
  clearTokens: () => Promise<void>;
  /** An unexpired access token, or null when signed out. Rejects if a refresh gets no answer. */
  getAccessToken: () => Promise<string | null>;
  /** Replaces `rejectedToken`; concurrent callers share one request. Null if the sign-in ended. */
  refreshAccessToken: (rejectedToken: string) => Promise<string | null>;
  /** Calls `listener` with the API's error code when it refuses the refresh token. */
  onUnauthorized: (listener: (code: string) => void) => () => void;
}

interface SessionOptions {
  apiUrl: string;
  fetch: Fetch;
  secureStorage: StorageService;
}

function isExpired(accessToken: string): boolean {
  try {
    const { exp = 0 } = jwtDecode(accessToken);
    return exp * 1000 - EXPIRY_MARGIN_MS <= Date.now();
  } catch (error) {
    logError("Decoding the access token", error);
    return true;
  }
}

export function createSessionService({
  apiUrl,
  fetch,
  secureStorage,
}: SessionOptions): SessionService {
  const anonymousClient = createClient<paths>({
    baseUrl: apiUrl,
    fetch: (request) => sendRequest(fetch, request),
  });
  const listeners = new Set<(code: string) => void>();
  /** Undefined until secure storage has been read. */
  let tokens: Tokens | null | undefined;
  let pendingRefresh: Promise<void> | null = null;

  async function loadTokens(): Promise<Tokens | null> {
    if (tokens !== undefined) return tokens;
    try {
      const text = await secureStorage.getItem(STORAGE_KEY);
      const storedTokens = text === null ? null : tokensSchema.parse(JSON.parse(text));
      tokens ??= storedTokens;
      return tokens;
    } catch (error) {
      logError(`Loading "${STORAGE_KEY}"`, error);
      return null;
    }
  }

  async function saveTokens({ access_token, refresh_token }: Tokens): Promise<void> {
    tokens = { access_token, refresh_token };
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  }

  async function clearTokens(): Promise<void> {
    tokens = null;
    await secureStorage.removeItem(STORAGE_KEY);
  }

  /** Discards the response if a sign-out or sign-in replaced `staleTokens` in the meantime. */
  async function refreshTokens(staleTokens: Tokens): Promise<void> {
    try {
      const body = { refresh_token: staleTokens.refresh_token };
      const freshTokens = await unwrapResponse(anonymousClient.POST("/auth/refresh", { body }));
      if (tokens === staleTokens) await saveTokens(freshTokens);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      if (tokens !== staleTokens) return;
      await clearTokens();
      for (const listener of listeners) listener(error.code);
    }
  }

  async function refreshAccessToken(rejectedToken: string): Promise<string | null> {
    const currentTokens = await loadTokens();
    if (currentTokens?.access_token === rejectedToken) {
      pendingRefresh ??= refreshTokens(currentTokens).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return tokens?.access_token ?? null;
  }

  return {
    hasTokens: async () => (await loadTokens()) !== null,
    saveTokens,
    clearTokens,
    getAccessToken: async () => {
      const accessToken = (await loadTokens())?.access_token;
      if (accessToken === undefined) return null;
      return isExpired(accessToken) ? refreshAccessToken(accessToken) : accessToken;
    },
    refreshAccessToken,
    onUnauthorized: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
