/**
 * The development entry: the real app with fake Billing and a fake PushGateway. A development
 * build uses the native tunnel unless EXPO_PUBLIC_FAKE_TUNNEL=1; the browser preview has none.
 */

import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { App } from "@/app/App";
import { createCommonServices } from "@/app/createCommonServices";
import { createBiometricsService } from "@/services/biometrics.service";
import type { Services } from "@/services/ServicesContext";
import { createSharingService } from "@/services/sharing.service";
import { createSecureStorageService } from "@/services/storage.service";
import { createTunnelService } from "@/services/tunnel.service";

import { createDevConfig } from "./config";
import { createFakeBilling } from "./fakes/billing";
import { createBrowserStandIns } from "./fakes/browser";
import { createFakePushGateway } from "./fakes/push";
import { FakeTunnelLabel } from "./tunnel/FakeTunnelLabel";
import { createPreviewTunnel } from "./tunnel/previewTunnel";

const isBrowser = Platform.OS === "web";
const fakeTunnel =
  isBrowser || process.env.EXPO_PUBLIC_FAKE_TUNNEL === "1" ? createPreviewTunnel() : null;

const { biometrics, secureStorage, sharing } = isBrowser
  ? createBrowserStandIns()
  : {
      biometrics: createBiometricsService(),
      secureStorage: createSecureStorageService(),
      sharing: createSharingService(),
    };

const config = createDevConfig();
const commonServices = createCommonServices({ config, secureStorage });
const services: Services = {
  ...commonServices,
  billing: createFakeBilling({ api: commonServices.api, apiUrl: config.apiUrl, fetch }),
  biometrics,
  push: createFakePushGateway(),
  sharing,
  tunnel: fakeTunnel ?? createTunnelService(),
};

function DevApp(): ReactNode {
  return (
    <>
      <View style={[styles.app, isBrowser && styles.browserApp]}>
        <App services={services} />
      </View>
      {fakeTunnel && <FakeTunnelLabel tunnel={fakeTunnel} />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // Leaves room for the label. A stack that fills the whole page would also scroll its headers.
  browserApp: { marginTop: 12 },
});

registerRootComponent(DevApp);
