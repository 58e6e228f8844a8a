/** Sends one HTTP request within a timeout. */

import { AppError } from "@/lib/errors";

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** At expiry the request is aborted and rejects with the code `timeout`. */
export const REQUEST_TIMEOUT_MS = 10_000;

/** On Android, Expo's `text()` resolves to a partial or empty body if the connection drops. */
async function readCompleteBody(response: Response): Promise<string | null> {
  if (response.status === 204) return null;
  const body = await response.text();
  // Every other successful response is a JSON object, so parsing throws if it is truncated.
  if (response.ok) JSON.parse(body);
  return body;
}

/** Leaves `request` unread, so that it can be sent again. Rejects with `offline` or `timeout`. */
export async function sendRequest(fetch: Fetch, request: Request): Promise<Response> {
  // A pooled connection keeps its route: on iOS, one that predates the tunnel stays outside it.
  const headers = new Headers(request.headers);
  headers.set("Connection", "close");

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers,
      body: (await request.clone().text()) || undefined,
      signal: controller.signal,
    });
    // The body is read here so that the timeout also covers a stalled download.
    return new Response(await readCompleteBody(response), { status: response.status });
  } catch (cause) {
    const code = controller.signal.aborted ? "timeout" : "offline";
    throw new AppError(code, `${request.method} ${request.url} got no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
