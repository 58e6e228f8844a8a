import { DEFAULT_SETTINGS } from "@/features/settings/settingsStore";
import { createI18n } from "@/lib/i18n/createI18n";
import fixture from "@/modules/vpn-tunnel/fixtures/configuration.json";

import { buildConfiguration } from "./configuration";

it("builds the configuration that the engine's tests accept", () => {
  const configuration = buildConfiguration({
    accountId: fixture.account_id,
    assignedIp: fixture.assigned_ip,
    servers: fixture.servers,
    settings: {
      ...DEFAULT_SETTINGS,
      splitMode: "exclude_selected",
      splitApps: ["com.example.browser"],
    },
    t: createI18n("en").getFixedT("en", "tunnel"),
  });

  expect(configuration).toEqual(fixture);
});
