/** Provides the services that an entry point built. Features reach the platform only through it. */

import { createRequiredContext } from "@/lib/createRequiredContext";

import type { ApiClient } from "./api/client";
import type { AppStateService } from "./app-state.service";
import type { Billing } from "./billing.service";
import type { BiometricsService } from "./biometrics.service";
import type { ConfigService } from "./config.service";
import type { DeviceService } from "./device.service";
import type { LinksService } from "./links.service";
import type { LocaleService } from "./locale.service";
import type { NetworkService } from "./network.service";
import type { PushGateway } from "./push.service";
import type { SessionService } from "./session.service";
import type { SharingService } from "./sharing.service";
import type { StorageService } from "./storage.service";
import type { TunnelService } from "./tunnel.service";

export interface Services {
  api: ApiClient;
  appState: AppStateService;
  billing: Billing;
  biometrics: BiometricsService;
  config: ConfigService;
  device: DeviceService;
  links: LinksService;
  locale: LocaleService;
  network: NetworkService;
  push: PushGateway;
  secureStorage: StorageService;
  session: SessionService;
  sharing: SharingService;
  storage: StorageService;
  tunnel: TunnelService;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>("Services");
