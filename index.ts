/** The production entry: builds the real services and hands them to the root component. */

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { createCommonServices } from "@/app/createCommonServices";
import { deliverAlerts } from "@/features/alerts/deliverAlerts";
import { loadStoreBillingModule } from "@/modules/store-billing";
import { createBilling } from "@/services/billing.service";
import { createBiometricsService } from "@/services/biometrics.service";
import { createConfigService } from "@/services/config.service";
import { createPushGateway, defineBackgroundTask } from "@/services/push.service";
import type { Services } from "@/services/ServicesContext";
import { createSharingService } from "@/services/sharing.service";
import { createSecureStorageService } from "@/services/storage.service";
import { createTunnelService } from "@/services/tunnel.service";

const config = createConfigService();
const commonServices = createCommonServices({
  config,
  secureStorage: createSecureStorageService(),
});
const services: Services = {
  ...commonServices,
  billing: createBilling(loadStoreBillingModule()),
  biometrics: createBiometricsService(),
  push: createPushGateway({ ...commonServices, apiUrl: config.apiUrl }),
  sharing: createSharingService(),
  tunnel: createTunnelService(),
};

defineBackgroundTask(() => deliverAlerts(services));
registerRootComponent(() => createElement(App, { services }));
