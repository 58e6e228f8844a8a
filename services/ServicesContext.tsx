/** Provides the services that an entry point built. Features reach the platform only through it. */

import { createRequiredContext } from "@/lib/createRequiredContext";

import type { ApiClient } from "./api/client";
import type { AppStateService } from "./app-state.service";
import type { ConfigService } from "./config.service";
import type { LinksService } from "./links.service";
import type { NetworkService } from "./network.service";
import type { SessionService } from "./session.service";
import type { StorageService } from "./storage.service";
import type { TunnelService } from "./tunnel.service";

export interface Services {
  api: ApiClient;
  appState: AppStateService;
  config: ConfigService;
  links: LinksService;
  network: NetworkService;
  secureStorage: StorageService;
  session: SessionService;
  storage: StorageService;
  tunnel: TunnelService;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>("Services");
