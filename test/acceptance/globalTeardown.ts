/** Stops the server, which then removes its temporary database. */

export default function stopAcceptanceServer(): Promise<void> {
  return globalThis.acceptanceServer.stop();
}
