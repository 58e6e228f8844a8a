import configuration from "@/modules/vpn-tunnel/fixtures/configuration.json";
import errorResponse from "@/modules/vpn-tunnel/fixtures/error-response.json";
import connectedStatus from "@/modules/vpn-tunnel/fixtures/status-connected.json";

import { createTunnelService } from "./tunnel.service";

const STATUS_RESPONSE = JSON.stringify({ result: connectedStatus });

function createNativeModule() {
  return { sendRequest: jest.fn().mockResolvedValue(STATUS_RESPONSE), addListener: jest.fn() };
}

it("sends a request as JSON and returns its result", async () => {
  const nativeModule = createNativeModule();

  const status = await createTunnelService(nativeModule).connect(configuration);

  expect(nativeModule.sendRequest).toHaveBeenCalledWith(
    JSON.stringify({ method: "connect", params: configuration }),
  );
  expect(status).toEqual(connectedStatus);
});

it("rejects with the engine's error code", async () => {
  const nativeModule = createNativeModule();
  nativeModule.sendRequest.mockResolvedValue(JSON.stringify(errorResponse));

  const request = createTunnelService(nativeModule).connect(configuration);

  await expect(request).rejects.toMatchObject({ code: errorResponse.error.code });
});

it("does not let a Disconnect overtake a slow Connect", async () => {
  const handledMethods = [];
  const nativeModule = createNativeModule();
  nativeModule.sendRequest.mockImplementation(async (requestJson) => {
    const { method } = JSON.parse(requestJson);
    if (method === "connect") await new Promise((resolve) => setTimeout(resolve));
    handledMethods.push(method);
    return STATUS_RESPONSE;
  });
  const tunnel = createTunnelService(nativeModule);

  await Promise.all([tunnel.connect(configuration), tunnel.disconnect()]);

  expect(handledMethods).toEqual(["connect", "disconnect"]);
});

it("still sends requests after one has failed", async () => {
  const nativeModule = createNativeModule();
  nativeModule.sendRequest.mockRejectedValueOnce(new Error("The extension did not answer"));
  const tunnel = createTunnelService(nativeModule);

  const results = await Promise.allSettled([tunnel.getStatus(), tunnel.disconnect()]);

  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});

it("connects without waiting for a latency measurement", async () => {
  const nativeModule = createNativeModule();
  nativeModule.sendRequest.mockReturnValueOnce(new Promise(() => {}));
  const tunnel = createTunnelService(nativeModule);

  void tunnel.measureLatency(configuration.servers);

  await expect(tunnel.connect(configuration)).resolves.toEqual(connectedStatus);
});

it("parses status events", () => {
  const nativeModule = createNativeModule();
  const listener = jest.fn();
  createTunnelService(nativeModule).onStatusChange(listener);
  const [, emitEvent] = nativeModule.addListener.mock.calls[0];

  emitEvent({ statusJson: JSON.stringify(connectedStatus) });

  expect(listener).toHaveBeenCalledWith(connectedStatus);
});
