/** Starts the real server on a temporary database, once for all acceptance tests. */

import { type ChildProcess, spawn } from "node:child_process";
import { createInterface } from "node:readline";

/** At expiry the server is stopped and the run fails. */
const STARTUP_TIMEOUT_MS = 180_000;

declare global {
  var acceptanceServer: ChildProcess;
}

export default async function startServer(): Promise<void> {
  const server = spawn(
    "poetry",
    ["-C", "server", "run", "python", "-u", "-m", "dev", "--temporary", "--no-posts"],
    {
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  globalThis.acceptanceServer = server;
  const timer = setTimeout(() => server.kill("SIGTERM"), STARTUP_TIMEOUT_MS);

  process.env.ACCEPTANCE_API_URL = await new Promise<string>((resolve, reject) => {
    server.on("error", reject);
    server.on("exit", (code) =>
      reject(new Error(`The server exited with ${code} before it was ready`)),
    );
    createInterface({ input: server.stdout }).on("line", (line) => {
      const apiUrl = /^API ready at (\S+)/.exec(line)?.[1];
      if (apiUrl) resolve(apiUrl);
    });
  }).finally(() => clearTimeout(timer));
}
