/** A scripted HTTP server that sits behind the real API client. */

import type { Fetch } from "@/services/api/transport";

export interface FakeRequest {
  /** The method and path, such as `GET /servers`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | null;
}

/** A JSON body, a `Response`, or null for status 204. */
type Reply = object | null;
type Handler = (request: FakeRequest) => Reply | Promise<Reply>;

export interface FakeApi {
  fetch: Fetch;
  /** Replaces the response of `route`. A route without one answers 404. */
  setResponse: (route: string, response: Handler | Reply) => void;
  setError: (route: string, status: number, code: string) => void;
  /** While unreachable, every request fails the way it does without a network. */
  setReachable: (isReachable: boolean) => void;
  getRequests: (route: string) => FakeRequest[];
}

export function createErrorResponse(status: number, code: string): Response {
  return new Response(JSON.stringify({ error: { code, message: code, fields: {} } }), { status });
}

export function createFakeApi(): FakeApi {
  const responses = new Map<string, Handler | Reply>();
  const requests: FakeRequest[] = [];
  let isReachable = true;

  async function handleRequest(url: string, init: RequestInit): Promise<Response> {
    if (!isReachable) throw new TypeError("Network request failed");
    const { pathname, searchParams } = new URL(url);
    const request: FakeRequest = {
      route: `${init.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      body: typeof init.body === "string" ? JSON.parse(init.body) : undefined,
      authorization: new Headers(init.headers).get("Authorization"),
    };
    requests.push(request);

    const response = responses.get(request.route);
    if (response === undefined) return createErrorResponse(404, "not_found");
    const reply: Reply = typeof response === "function" ? await response(request) : response;
    if (reply instanceof Response) return reply;
    return reply ? new Response(JSON.stringify(reply)) : new Response(null, { status: 204 });
  }

  return {
    fetch: (url, init) =>
      new Promise((resolve, reject) => {
        init.signal?.addEventListener("abort", () => reject(new Error("Request aborted")));
        handleRequest(url, init).then(resolve, reject);
      }),
    setResponse: (route, response) => void responses.set(route, response),
    setError: (route, status, code) =>
      void responses.set(route, () => createErrorResponse(status, code)),
    setReachable: (value) => {
      isReachable = value;
    },
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
