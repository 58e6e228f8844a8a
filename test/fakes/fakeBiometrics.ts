/** A BiometricsService whose prompt stays open until the test answers it. */

import type {
  AuthenticationPrompt,
  AuthenticationResult,
  BiometricsService,
} from "@/services/biometrics.service";

export function createFakeBiometrics() {
  const openPrompts: ((result: AuthenticationResult) => void)[] = [];

  const service = {
    isAvailable: jest.fn(async () => true),
    authenticate: jest.fn(
      (_prompt: AuthenticationPrompt) =>
        new Promise<AuthenticationResult>((resolve) => openPrompts.push(resolve)),
    ),
    setAppSwitcherProtection: jest.fn(async (_isEnabled: boolean) => {}),
  } satisfies BiometricsService;

  return {
    ...service,
    answerPrompt: (result: AuthenticationResult) => {
      const resolvePrompt = openPrompts.shift();
      if (!resolvePrompt) throw new Error(`answerPrompt("${result}") found no open prompt`);
      resolvePrompt(result);
    },
  };
}
