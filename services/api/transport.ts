/** Sends one HTTP request within a timeout. */

import { AppError } from "@/lib/errors";

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** At expiry the request is aborted and rejects with the code `timeout`. */
export const REQUEST_TIMEOUT_MS = 10_000;

/** Leaves `request` unread, so that it can be sent again. Rejects with `offline` or `timeout`. */
export async function sendRequest(fetch: Fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: request.headers,
      body: (await request.clone().text()) || undefined,
      signal: controller.signal,
    });
    // The body is read here so that the timeout also covers a stalled download.
    const body = await response.text();
    return new Response(body || null, { status: response.status });
  } catch (cause) {
    const code = controller.signal.aborted ? "timeout" : "offline";
    throw new AppError(code, `${request.method} ${request.url} got no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
