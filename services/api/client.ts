/** The typed API client. It sends the access token, and refreshes it once after a 401. */

import createClient, { type Client } from "openapi-fetch";

import type { SessionService } from "@/services/session.service";

import type { components, paths } from "./schema.generated";
import { type Fetch, sendRequest } from "./transport";

export type ApiClient = Client<paths>;
export type ApiSchemas = components["schemas"];

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  session: SessionService;
}

export function createApiClient({ apiUrl, fetch, session }: ApiClientOptions): ApiClient {
  function sendWithToken(request: Request, accessToken: string): Promise<Response> {
    request.headers.set("Authorization", `Bearer ${accessToken}`);
    return sendRequest(fetch, request);
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: async (request) => {
      const accessToken = await session.getAccessToken();
      if (accessToken === null) return sendRequest(fetch, request);

      const response = await sendWithToken(request, accessToken);
      if (response.status !== 401) return response;

      const refreshedToken = await session.refreshAccessToken(accessToken);
      return refreshedToken === null ? response : sendWithToken(request, refreshedToken);
    },
  });
}
