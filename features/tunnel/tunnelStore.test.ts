import { createFakeAppState } from "@/test/fakes/fakeAppState";
import { createFakeNetwork } from "@/test/fakes/fakeNetwork";
import { createFakeTunnel, STATUSES } from "@/test/fakes/fakeTunnel";

import { createTunnelStore } from "./tunnelStore";

function createServices() {
  return {
    appState: createFakeAppState(),
    network: createFakeNetwork(),
    tunnel: createFakeTunnel(),
  };
}

function waitForPendingReads() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startStore(services) {
  const store = await createTunnelStore(services);
  store.startListening();
  await waitForPendingReads();
  return store;
}

it("starts with the state of a tunnel that is already running", async () => {
  const services = createServices();
  services.tunnel.emitStatus(STATUSES.connected);

  const store = await createTunnelStore(services);

  expect(store.getState().status.state).toBe("connected");
});

it("claims no protection when the status cannot be read", async () => {
  const services = createServices();
  jest.spyOn(services.tunnel, "getStatus").mockRejectedValue(new Error("No response"));

  const store = await createTunnelStore(services);

  expect(store.getState().status.state).toBe("disconnected");
});

it("ignores a response that arrives after a newer event", async () => {
  const services = createServices();
  const store = await startStore(services);
  const request = store.trackRequest(Promise.resolve(STATUSES.connecting));

  services.tunnel.emitStatus(STATUSES.connected);
  await request;

  expect(store.getState().status.state).toBe("connected");
});

it("catches up on events that it missed in the background", async () => {
  const services = createServices();
  const store = await startStore(services);
  jest.spyOn(services.tunnel, "getStatus").mockResolvedValue(STATUSES.blocked);

  services.appState.setStatus("active");
  await waitForPendingReads();

  expect(store.getState().status.state).toBe("blocked");
});

it("reads the system's switches again once the tunnel is up", async () => {
  const services = createServices();
  const store = await startStore(services);
  jest.spyOn(services.tunnel, "getSystemStatus").mockResolvedValue({ isLockdownEnabled: true });

  services.tunnel.emitStatus(STATUSES.connected);
  await waitForPendingReads();

  expect(store.getState().system.isLockdownEnabled).toBe(true);
});
