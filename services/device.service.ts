/** How this phone describes itself when it registers. */

import { modelName } from "expo-device";
import { Platform } from "react-native";

export interface DeviceService {
  /** The model's name. The name that the owner gave the phone often holds their own. */
  name: string;
  platform: "android" | "ios";
}

export function createDeviceService(): DeviceService {
  return Platform.OS === "ios"
    ? { name: modelName ?? "iPhone", platform: "ios" }
    : { name: modelName ?? "Android", platform: "android" };
}
