/** Builds the API client together with the session that authenticates it. */

import type { Services } from "@/services/ServicesContext";
import { createSessionService, type SessionOptions } from "@/services/session.service";

import { createApiClient } from "./client";

export function createApiServices(options: SessionOptions): Pick<Services, "api" | "session"> {
  const session = createSessionService(options);
  return { api: createApiClient({ ...options, session }), session };
}
