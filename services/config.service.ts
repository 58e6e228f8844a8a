/** The settings that app.config.ts compiles into the build. */

import Constants from "expo-constants";
import { z } from "zod";

export interface ConfigService {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  supportEmail: string;
  appVersion: string;
}

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ apiUrl: z.string(), supportEmail: z.string() }),
});

export function createConfigService(): ConfigService {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return {
    apiUrl: extra.apiUrl.replace(/\/+$/, ""),
    supportEmail: extra.supportEmail,
    appVersion: version,
  };
}
