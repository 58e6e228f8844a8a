/** Stops the server, which then removes its temporary database. */

import { once } from "node:events";

export default async function stopServer(): Promise<void> {
  const server = globalThis.acceptanceServer;
  if (server.kill("SIGTERM")) await once(server, "exit");
}
