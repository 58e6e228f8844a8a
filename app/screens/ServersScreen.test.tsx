import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { TEST_SERVERS } from "@/test/fixtures";
import { renderScreen } from "@/test/render";
import { createTunnelTestServices } from "@/test/tunnel";

it("lists each city with its ping and load", async () => {
  await renderScreen("Servers", createTunnelTestServices());

  expect(await screen.findByText("41 ms · 40% load")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "New York" })).toHaveTextContent(/24 ms · 20% load/);
});

it("shows only the load of a server that answers no ping", async () => {
  const services = createTunnelTestServices();
  jest.spyOn(services.tunnel, "measureLatency").mockResolvedValue({ [TEST_SERVERS[0].id]: 24 });

  await renderScreen("Servers", services);
  await screen.findByText("24 ms · 20% load");

  expect(screen.getByText("40% load")).toBeOnTheScreen();
});

it("sends the chosen server to the running tunnel", async () => {
  const services = createTunnelTestServices({ status: STATUSES.connected });
  await renderScreen("Servers", services);

  await pressControl("radio", "Dallas");

  expect(services.tunnel.getConfiguration().selected_server_id).toBe(TEST_SERVERS[1].id);
});

it("lets the user choose a server that is reported offline", async () => {
  const services = createTunnelTestServices();
  services.fakeApi.setResponse("GET /servers", {
    servers: [{ ...TEST_SERVERS[0], online: false }],
  });

  await renderScreen("Servers", services);

  expect(await screen.findByRole("radio", { name: "New York", disabled: false })).toHaveTextContent(
    /Offline/,
  );
});

it("falls back to Automatic when the chosen server no longer exists", async () => {
  await renderScreen(
    "Servers",
    createTunnelTestServices({ settings: { selectedServerId: "removed" } }),
  );

  expect(await screen.findByRole("radio", { name: "Automatic" })).toBeChecked();
});

it("shows an empty list as unavailable", async () => {
  const services = createTunnelTestServices();
  services.fakeApi.setResponse("GET /servers", { servers: [] });

  await renderScreen("Servers", services);

  expect(await screen.findByText("Servers unavailable")).toBeOnTheScreen();
});

it("loads the list on a retry after being offline", async () => {
  const services = createTunnelTestServices();
  services.fakeApi.setReachable(false);
  await renderScreen("Servers", services);
  await screen.findByText("Servers unavailable");
  services.fakeApi.setReachable(true);

  await pressButton("Try again");

  expect(await screen.findByRole("radio", { name: "Dallas" })).toBeOnTheScreen();
});

it("keeps the last list when a refresh fails", async () => {
  const services = createTunnelTestServices();
  await renderScreen("Home", services);
  await screen.findByText("New York");
  services.fakeApi.setReachable(false);

  await pressButton("Server: New York");

  expect(await screen.findByText(/last list we saved/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Dallas" })).toBeOnTheScreen();
});
