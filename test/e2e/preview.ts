/** Serves the app's browser preview with Metro, as `npm run dev` does. */

import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { startServer, type TestServer } from "@/test/servers";

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

export async function startPreview(apiUrl: string): Promise<TestServer> {
  const port = await findFreePort();
  return startServer({
    command: process.execPath,
    args: [require.resolve("expo/bin/cli"), "start", "dev", "--localhost", `--port=${port}`],
    env: {
      CI: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    readyPattern: /^Waiting on (\S+)/,
  });
}
