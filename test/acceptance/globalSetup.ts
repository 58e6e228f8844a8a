/** Starts the real server, with an empty blog, once for all acceptance tests. */

import { startBackend, type TestServer } from "../servers";

declare global {
  var acceptanceServer: TestServer;
}

export default async function startAcceptanceServer(): Promise<void> {
  globalThis.acceptanceServer = await startBackend("--no-posts");
  process.env.ACCEPTANCE_API_URL = globalThis.acceptanceServer.url;
}
