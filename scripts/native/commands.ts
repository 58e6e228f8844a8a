// Shared by the native checks, which run under `node --test` and need no phone SDK.
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

interface CommandOptions {
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Returns stdout. A non-zero exit status throws an error that carries stdout and stderr. */
export function runCommand(
  command: string,
  commandArguments: string[],
  { cwd = ROOT_DIRECTORY, env = {} }: CommandOptions = {},
): string {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    encoding: "utf8",
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${command} exited with status ${status}:\n${stdout}${stderr}`);
  return stdout;
}

export function runExpo(commandArguments: string[], { cwd, env }: CommandOptions = {}): void {
  runCommand("npx", ["expo", ...commandArguments], {
    cwd,
    env: {
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      STATESIDE_API_URL: "https://api.example.com",
      STATESIDE_SUPPORT_EMAIL: "support@example.com",
      ...env,
    },
  });
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "stateside-native-"));
  process.on("exit", () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the absolute paths of the files below `directory` whose names end with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  const absoluteDirectory = path.resolve(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(suffix))
    .map((name) => path.join(absoluteDirectory, name));
}

/** Returns the first capture group of each match, sorted and without duplicates. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1] ?? ""))].sort();
}
