/** The Socket.IO connection on which the API reports changes. Its events carry no account data. */

import { io } from "socket.io-client";

import { logError } from "@/lib/errors";
import type { SessionService } from "@/services/session.service";

/** At expiry, a connection that the server refused or closed is opened again. */
const REOPEN_DELAY_MS = 10_000;

/** The cap of the back-off after a network failure. At expiry the client tries again. */
const MAX_RECONNECTION_DELAY_MS = 30_000;

const CHANGE_EVENTS = [
  "alerts_changed",
  "devices_changed",
  "posts_changed",
  "servers_changed",
  "subscription_changed",
] as const;

export type SocketMessage =
  | { type: (typeof CHANGE_EVENTS)[number] }
  /** Sent on each connection. Events since the previous connection are not replayed. */
  | { type: "connected" }
  | { type: "signed_out"; reason: string };

interface SocketOptions {
  apiUrl: string;
  session: SessionService;
  onMessage: (message: SocketMessage) => void;
}

/** Keeps a connection open until the returned function is called. */
export function openSocket({ apiUrl, session, onMessage }: SocketOptions): () => void {
  let sentToken: string | null = null;
  let reopenTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to null if a refresh fails. The server refuses that, which schedules a retry. */
  async function loadToken(): Promise<string | null> {
    try {
      return await session.getAccessToken();
    } catch (error) {
      logError("Loading the socket's access token", error);
      return null;
    }
  }

  const socket = io(apiUrl, {
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: async (sendCredentials) => {
      sentToken = await loadToken();
      sendCredentials({ token: sentToken });
    },
  });

  function scheduleReopen(): void {
    clearTimeout(reopenTimer);
    reopenTimer = setTimeout(() => socket.connect(), REOPEN_DELAY_MS);
  }

  socket.on("connect", () => onMessage({ type: "connected" }));
  socket.on("signed_out", ({ reason }: { reason: string }) =>
    onMessage({ type: "signed_out", reason }),
  );
  for (const type of CHANGE_EVENTS) socket.on(type, () => onMessage({ type }));

  // socket.io-client retries network failures by itself, but not a refusal or a server's close.
  socket.on("disconnect", (reason) => {
    if (reason === "io server disconnect") scheduleReopen();
  });
  socket.on("connect_error", () => {
    if (socket.active) return;
    scheduleReopen();
    if (sentToken === null) return;
    // If the sign-in has ended, the refresh is refused too and the session reports the reason.
    session
      .refreshAccessToken(sentToken)
      .catch((error: unknown) => logError("Refreshing the socket's access token", error));
  });

  return () => {
    clearTimeout(reopenTimer);
    socket.disconnect();
  };
}
