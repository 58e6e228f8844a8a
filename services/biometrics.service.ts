/** The phone's owner check (face, fingerprint or passcode), and app switcher privacy. */

import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from "expo-local-authentication";

import { loadAppSwitcherModule } from "@/modules/app-switcher";

/** `unavailable` means that the phone has no screen lock, so there is nothing to check against. */
export type AuthenticationResult = "success" | "canceled" | "failure" | "unavailable";

export interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface BiometricsService {
  /** Whether the phone has a screen lock. A passcode without biometrics is enough. */
  isAvailable: () => Promise<boolean>;
  /** Shows the system prompt, which falls back to the passcode when biometrics fail. */
  authenticate: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  "user_cancel",
  "system_cancel",
  "app_cancel",
];

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
  if (!(await isAvailable())) return "unavailable";
  const result = await authenticateAsync({ ...prompt, disableDeviceFallback: false });
  if (result.success) return "success";
  return CANCELLATION_ERRORS.includes(result.error) ? "canceled" : "failure";
}

export function createBiometricsService(appSwitcher = loadAppSwitcherModule()): BiometricsService {
  async function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    if (!appSwitcher) throw new Error("The AppSwitcher module is not linked into this build");
    await appSwitcher.setPreviewHidden(isEnabled);
  }

  return { isAvailable, authenticate, setAppSwitcherProtection };
}
