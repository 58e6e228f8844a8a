/** The development settings. EXPO_PUBLIC_API_URL overrides the address of the API. */

import { NativeModules, Platform } from "react-native";

import { version } from "@/package.json";
import type { ConfigService } from "@/services/config.service";

/** dev/start.ts copies the backend's PORT to this variable. */
const API_PORT = process.env.EXPO_PUBLIC_API_PORT || "8000";

/** A phone cannot reach `localhost`, but it can reach the host that served its bundle. */
function getMetroHostname(): string {
  const bundleUrl: string =
    Platform.OS === "web"
      ? window.location.href
      : NativeModules.SourceCode.getConstants().scriptURL;
  return new URL(bundleUrl).hostname;
}

export function createDevConfig(): ConfigService {
  return {
    apiUrl: new URL(process.env.EXPO_PUBLIC_API_URL ?? `http://${getMetroHostname()}:${API_PORT}`)
      .origin,
    supportEmail: "support@example.com",
    appVersion: version,
  };
}
