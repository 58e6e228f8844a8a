/** Keeps the sign-in's tokens in secure storage, refreshes them, and records why a sign-in ended. */

import { jwtDecode } from "jwt-decode";
import createClient from "openapi-fetch";
import { z } from "zod";

import { AppError, logError } from "@/lib/errors";

import { ApiError, unwrapResponse } from "./api/errors";
import type { paths } from "./api/schema.generated";
import { type Fetch, sendRequest } from "./api/transport";
import type { StorageService } from "./storage.service";

const STORAGE_KEY = "session";

/** An access token with less than this time left is refreshed before it is used. */
const EXPIRY_MARGIN_MS = 30_000;

/** Until expiry, new tokens are used whatever the phone's clock says, because it may be ahead. */
const MIN_TOKEN_LIFETIME_MS = 5 * 60_000;

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string() });
const sessionSchema = z.object({
  tokens: tokensSchema.optional(),
  endReason: z.string().optional(),
});

export type Tokens = z.infer<typeof tokensSchema>;
type Session = z.infer<typeof sessionSchema>;

export interface SessionService {
  isSignedIn: () => Promise<boolean>;
  startSession: (tokens: Tokens) => Promise<void>;
  /** Rejects when signed out. */
  getAccountId: () => Promise<string>;
  /** An unexpired access token, or null when signed out. Rejects if a refresh gets no answer. */
  getAccessToken: () => Promise<string | null>;
  /** Replaces `rejectedToken`; concurrent callers share one request. Null if the sign-in ended. */
  refreshAccessToken: (rejectedToken: string) => Promise<string | null>;
  /** Discards the tokens. `reason` is `signed_out` or the error code that the API gave. */
  endSession: (reason: string) => Promise<void>;
  /** Also fires when the API refuses the refresh token, and never for a network error. */
  onSessionEnd: (listener: (reason: string) => void) => () => void;
  /** The reason stays stored until `clearEndReason`, so an interrupted clean-up can resume. */
  getEndReason: () => Promise<string | null>;
  clearEndReason: () => Promise<void>;
}

export interface SessionOptions {
  apiUrl: string;
  fetch: Fetch;
  secureStorage: StorageService;
}

export function decodeAccountId(tokens: Tokens): string {
  return jwtDecode<{ sub: string }>(tokens.access_token).sub;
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
  const listeners = new Set<(reason: string) => void>();
  /** Undefined until secure storage has been read. */
  let session: Session | undefined;
  let lastSaveTimeMs = 0;
  let pendingRefresh: Promise<void> | null = null;

  async function loadSession(): Promise<Session> {
    if (session) return session;
    try {
      const text = await secureStorage.getItem(STORAGE_KEY);
      session ??= sessionSchema.parse(JSON.parse(text ?? "{}"));
      return session;
    } catch (error) {
      logError(`Loading "${STORAGE_KEY}"`, error);
      return {};
    }
  }

  function saveSession(nextSession: Session): Promise<void> {
    session = nextSession;
    lastSaveTimeMs = Date.now();
    return secureStorage.setItem(STORAGE_KEY, JSON.stringify(nextSession));
  }

  async function endSession(endReason: string): Promise<void> {
    try {
      await saveSession({ endReason });
    } finally {
      for (const listener of listeners) listener(endReason);
    }
  }

  /** Ignores the response if a sign-out or sign-in replaced `staleTokens` in the meantime. */
  async function refreshTokens(staleTokens: Tokens): Promise<void> {
    try {
      const body = { refresh_token: staleTokens.refresh_token };
      const tokens = await unwrapResponse(anonymousClient.POST("/auth/refresh", { body }));
      if (session?.tokens === staleTokens) await saveSession({ tokens });
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      if (session?.tokens === staleTokens) await endSession(error.code);
    }
  }

  async function refreshAccessToken(rejectedToken: string): Promise<string | null> {
    const { tokens } = await loadSession();
    if (tokens?.access_token === rejectedToken) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return session?.tokens?.access_token ?? null;
  }

  return {
    isSignedIn: async () => (await loadSession()).tokens !== undefined,
    startSession: (tokens) => saveSession({ tokens }),
    getAccountId: async () => {
      const { tokens } = await loadSession();
      if (!tokens) throw new AppError("unauthorized", "getAccountId requires a sign-in");
      return decodeAccountId(tokens);
    },
    getAccessToken: async () => {
      const accessToken = (await loadSession()).tokens?.access_token;
      if (accessToken === undefined) return null;
      const isNew = Date.now() - lastSaveTimeMs < MIN_TOKEN_LIFETIME_MS;
      return !isNew && isExpired(accessToken) ? refreshAccessToken(accessToken) : accessToken;
    },
    refreshAccessToken,
    endSession,
    onSessionEnd: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getEndReason: async () => (await loadSession()).endReason ?? null,
    clearEndReason: async () => {
      if ((await loadSession()).tokens) return;
      session = {};
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
