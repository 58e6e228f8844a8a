import { DEFAULT_SETTINGS } from "@/features/settings/settingsStore";

import { computeHealth } from "./health";
import { selectTips } from "./tips";

function computeTestHealth({ state = "connected", settings, system }) {
  return computeHealth({
    state,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    system: {
      wifiSecurity: "secured",
      isPrivateDnsStrict: false,
      isLockdownEnabled: null,
      ...system,
    },
  });
}

const EVERY_RISK = {
  state: "disconnected",
  settings: { killSwitch: false, shieldEnabled: false },
  system: { wifiSecurity: "open", isPrivateDnsStrict: true, isLockdownEnabled: false },
};

it.each([
  [{}, 100, "good"],
  [{ system: { wifiSecurity: "unknown" } }, 100, "good"],
  [{ settings: { killSwitch: false, alwaysOn: true } }, 100, "good"],
  [{ settings: { shieldEnabled: false } }, 90, "good"],
  [{ system: { isPrivateDnsStrict: true } }, 90, "good"],
  [{ settings: { killSwitch: false } }, 80, "good"],
  [{ settings: { shieldEnabled: false }, system: { wifiSecurity: "open" } }, 70, "fair"],
  [{ state: "disconnected" }, 50, "fair"],
  [{ state: "blocked", settings: { shieldEnabled: false } }, 40, "at_risk"],
  [EVERY_RISK, 0, "at_risk"],
])("scores %j as %d, %s", (input, score, level) => {
  expect(computeTestHealth(input)).toMatchObject({ score, level });
});

it("lists a missing lockdown without a penalty", () => {
  expect(computeTestHealth({ system: { isLockdownEnabled: false } })).toMatchObject({
    score: 100,
    risks: ["lockdown_off"],
  });
});

it("gives tips for the three largest risks", () => {
  expect(selectTips(computeTestHealth(EVERY_RISK).risks)).toEqual([
    "vpn_off",
    "open_wifi",
    "kill_switch_off",
  ]);
});

it("gives general tips when there is no risk", () => {
  expect(selectTips([])).toEqual(["links", "passwords"]);
});
