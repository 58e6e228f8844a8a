/** The services that the production and the development entry both use unchanged. */

import { createApiServices } from "@/services/api/createApiServices";
import { createAppStateService } from "@/services/app-state.service";
import { createDeviceService } from "@/services/device.service";
import { createLinksService } from "@/services/links.service";
import { createLocaleService } from "@/services/locale.service";
import { createNetworkService } from "@/services/network.service";
import type { Services } from "@/services/ServicesContext";
import { createStorageService } from "@/services/storage.service";

type CommonServices = Omit<Services, "billing" | "biometrics" | "push" | "sharing" | "tunnel">;

export function createCommonServices({
  config,
  secureStorage,
}: Pick<Services, "config" | "secureStorage">): CommonServices {
  return {
    ...createApiServices({ apiUrl: config.apiUrl, fetch, secureStorage }),
    appState: createAppStateService(),
    config,
    device: createDeviceService(),
    links: createLinksService(),
    locale: createLocaleService(),
    network: createNetworkService(),
    secureStorage,
    storage: createStorageService(),
  };
}
