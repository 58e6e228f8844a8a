import { createBiometricsService } from "./biometrics.service";

it.each([true, false])("passes isEnabled=%s to the app switcher module", async (isEnabled) => {
  const setPreviewHidden = jest.fn().mockResolvedValue(undefined);
  const biometrics = createBiometricsService({ setPreviewHidden });

  await biometrics.setAppSwitcherProtection(isEnabled);

  expect(setPreviewHidden).toHaveBeenCalledWith(isEnabled);
});

it("rejects app switcher protection in a build without the module", async () => {
  const biometrics = createBiometricsService(null);

  await expect(biometrics.setAppSwitcherProtection(true)).rejects.toThrow("not linked");
});
