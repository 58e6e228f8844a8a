// `npm run dev`: starts the development backend, then Metro, and stops both together.
import { type ChildProcess, spawn } from "node:child_process";
import { createInterface } from "node:readline";

const BACKEND_READY_PREFIX = "API ready at";
/** These keep Expo CLI from contacting its servers, downloading tools and broadcasting on the LAN. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(): void {
  if (isStopping) return;
  isStopping = true;
  children.forEach((child) => child.kill("SIGTERM"));
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on("error", (error) => {
    console.error(`Cannot start ${child.spawnfile} (${error.message}). See the README.`);
  });
  child.on("close", (exitCode) => {
    if (!isStopping && exitCode !== 0) process.exitCode = 1;
    stopChildren();
  });
}

function startMetro(): void {
  const expoArguments = ["start", "dev", ...process.argv.slice(2)];
  superviseChild(
    spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
      stdio: "inherit",
      env: { ...EXPO_ENVIRONMENT, ...process.env, EXPO_PUBLIC_API_PORT: process.env.PORT },
    }),
  );
}

function startBackend(onReady: () => void): void {
  const backend = spawn("poetry", ["-C", "server", "run", "python", "-u", "-m", "dev"], {
    stdio: ["ignore", "pipe", "inherit"],
    // In its own process group, it gets no SIGINT from the terminal and stops its children in order.
    detached: true,
  });
  superviseChild(backend);
  createInterface({ input: backend.stdout }).on("line", (line) => {
    console.log(line);
    if (line.startsWith(BACKEND_READY_PREFIX) && !isStopping) onReady();
  });
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, stopChildren);
}
startBackend(startMetro);
