/** Runs the real engine in its Linux host program, in place of the Kotlin adapter. */

import { spawn } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { createInterface } from "node:readline";

import type { VpnTunnelModule } from "@/modules/vpn-tunnel";
import { createFakeTunnel } from "@/test/fakes/fakeTunnel";

interface LinuxHost {
  nativeModule: VpnTunnelModule;
  stopHost: () => Promise<void>;
}

/** engine/cmd/linuxhost/main.go describes the line protocol. */
export function startLinuxHost([command, ...commandArguments]: [string, ...string[]]): LinuxHost {
  const child = spawn(command, commandArguments, { stdio: ["pipe", "pipe", "inherit"] });
  const exited = once(child, "exit");
  const emitter = new EventEmitter();
  let requestCount = 0;

  createInterface({ input: child.stdout }).on("line", (line) => {
    const { id, event, data } = JSON.parse(line);
    if (event === "status") emitter.emit("onStatusChange", { statusJson: JSON.stringify(data) });
    if (id !== undefined) emitter.emit(`response-${id}`, line);
  });

  return {
    nativeModule: {
      // Linux has no consent dialog, settings pages or app list, so those calls stay fake.
      ...createFakeTunnel(),
      sendRequest: async (requestJson) => {
        requestCount += 1;
        child.stdin.write(`${JSON.stringify({ id: requestCount, ...JSON.parse(requestJson) })}\n`);
        const [responseJson] = await once(emitter, `response-${requestCount}`);
        return responseJson;
      },
      addListener: (eventName, listener) => {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
    },
    stopHost: async () => {
      child.stdin.end();
      await exited;
    },
  };
}
