/** Runs servers as child processes for acceptance and end-to-end tests. */

import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";

/** At expiry the process is stopped and its start fails. */
const STARTUP_TIMEOUT_MS = 180_000;

export interface TestServer {
  url: string;
  /** Everything that the process has written to stdout so far. */
  getOutput(): string;
  stop(): Promise<void>;
}

interface ServerOptions {
  command: string;
  args: string[];
  env?: Record<string, string>;
  /** Matches the line that the server prints when it is ready. Its first group is the URL. */
  readyPattern: RegExp;
}

export async function startServer(options: ServerOptions): Promise<TestServer> {
  const { command, args, env, readyPattern } = options;
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const lines: string[] = [];
  const timer = setTimeout(() => child.kill("SIGTERM"), STARTUP_TIMEOUT_MS);

  const url = await new Promise<string>((resolve, reject) => {
    child.on("error", reject);
    child.on("exit", (code) => {
      reject(new Error(`"${child.spawnargs.join(" ")}" exited before it was ready: code=${code}`));
    });
    createInterface({ input: child.stdout }).on("line", (line) => {
      lines.push(line);
      const readyUrl = readyPattern.exec(stripVTControlCharacters(line))?.[1];
      if (readyUrl) resolve(readyUrl);
    });
  }).finally(() => clearTimeout(timer));

  return {
    url,
    getOutput: () => lines.join("\n"),
    stop: async () => {
      if (child.kill("SIGTERM")) await once(child, "exit");
    },
  };
}

/** Starts the API, worker and stand-ins on a temporary database, which `stop` removes. */
export function startBackend(...flags: string[]): Promise<TestServer> {
  return startServer({
    command: "poetry",
    args: ["-C", "server", "run", "python", "-u", "-m", "dev", "--temporary", ...flags],
    readyPattern: /^API ready at (\S+)/,
  });
}
