/** The VPN tunnel: typed calls on the native module, which carries the engine's JSON unread. */

import { AppError } from "@/lib/errors";
import { loadVpnTunnelModule, type SystemStatus, type VpnTunnelModule } from "@/modules/vpn-tunnel";
import type {
  EngineMethod,
  EngineMethods,
  EngineRequest,
  EngineResponse,
  JournalBatch,
  ServerLatencies,
  TunnelConfiguration,
  TunnelServer,
  TunnelStatus,
} from "@/modules/vpn-tunnel/types";

/**
 * `EngineMethods` documents the engine's calls. They reject with an `AppError` that has the engine's
 * error code. They run in call order, except `measureLatency`, which takes seconds.
 */
export interface TunnelService extends Omit<VpnTunnelModule, "sendRequest" | "addListener"> {
  getStatus: () => Promise<TunnelStatus>;
  getPublicKey: (accountId: string) => Promise<string>;
  configure: (configuration: TunnelConfiguration) => Promise<TunnelStatus>;
  connect: (configuration: TunnelConfiguration) => Promise<TunnelStatus>;
  reconnect: () => Promise<TunnelStatus>;
  disconnect: () => Promise<TunnelStatus>;
  beginPortalSignIn: () => Promise<TunnelStatus>;
  measureLatency: (servers: TunnelServer[]) => Promise<ServerLatencies>;
  readJournal: () => Promise<JournalBatch | null>;
  acknowledgeJournal: (batchId: string) => Promise<null>;
  wipe: () => Promise<TunnelStatus>;
  /** Returns a function that removes `listener`. */
  onStatusChange: (listener: (status: TunnelStatus) => void) => () => void;
  /** Returns a function that removes `listener`. */
  onSystemStatusChange: (listener: (status: SystemStatus) => void) => () => void;
}

type SendRequest = <Method extends EngineMethod>(
  method: Method,
  params: EngineMethods[Method]["params"],
) => Promise<EngineMethods[Method]["result"]>;

export function createTunnelService(nativeModule = loadVpnTunnelModule()): TunnelService {
  if (nativeModule === null) throw new Error("The VpnTunnel module is not linked into this build");

  const sendRequest: SendRequest = async (method, params) => {
    const request: EngineRequest<typeof method> = { method, params };
    const responseJson = await nativeModule.sendRequest(JSON.stringify(request));
    const response: EngineResponse<typeof method> = JSON.parse(responseJson);
    if ("error" in response) throw new AppError(response.error.code, response.error.message);
    return response.result;
  };

  // The adapters run requests concurrently, where a Disconnect could overtake its Connect.
  let lastRequest: Promise<unknown> = Promise.resolve();
  const enqueueRequest: SendRequest = (method, params) => {
    const send = () => sendRequest(method, params);
    const request = lastRequest.then(send, send);
    lastRequest = request;
    return request;
  };

  return {
    getStatus: () => enqueueRequest("get_status", {}),
    getPublicKey: (accountId) => enqueueRequest("get_public_key", { account_id: accountId }),
    configure: (configuration) => enqueueRequest("configure", configuration),
    connect: (configuration) => enqueueRequest("connect", configuration),
    reconnect: () => enqueueRequest("reconnect", {}),
    disconnect: () => enqueueRequest("disconnect", {}),
    beginPortalSignIn: () => enqueueRequest("begin_portal_sign_in", {}),
    measureLatency: (servers) =>
      sendRequest("measure_latency", { servers: servers.map(({ id, host }) => ({ id, host })) }),
    readJournal: () => enqueueRequest("read_journal", {}),
    acknowledgeJournal: (batchId) => enqueueRequest("acknowledge_journal", { batch_id: batchId }),
    wipe: () => enqueueRequest("wipe", {}),

    getCapabilities: () => nativeModule.getCapabilities(),
    isConsentRequired: () => nativeModule.isConsentRequired(),
    requestConsent: () => nativeModule.requestConsent(),
    getSystemStatus: () => nativeModule.getSystemStatus(),
    openSystemSettings: (page) => nativeModule.openSystemSettings(page),
    listApps: () => nativeModule.listApps(),
    getAppIcon: (packageName) => nativeModule.getAppIcon(packageName),

    onStatusChange: (listener) => {
      const subscription = nativeModule.addListener("onStatusChange", ({ statusJson }) =>
        listener(JSON.parse(statusJson)),
      );
      return () => subscription.remove();
    },
    onSystemStatusChange: (listener) => {
      const subscription = nativeModule.addListener("onSystemStatusChange", listener);
      return () => subscription.remove();
    },
  };
}
