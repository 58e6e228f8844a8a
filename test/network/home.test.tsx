/** The real app, engine, gateway and API. pytest builds the network and sets the variables. */

import { screen } from "@testing-library/react-native";
import { Resolver } from "node:dns/promises";
import { z } from "zod";

import { createApiServices } from "@/services/api/createApiServices";
import { createTunnelService } from "@/services/tunnel.service";
import { openTab, pressButton, pressControl, signIn } from "@/test/actions";
import { renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";

import { startLinuxHost } from "./linuxHost";

const environment = z
  .object({
    STATESIDE_API_URL: z.url(),
    STATESIDE_EMAIL: z.string(),
    STATESIDE_PASSWORD: z.string(),
    /** A JSON array: the Linux host's path and arguments. */
    STATESIDE_HOST_COMMAND: z.string(),
    /** A JSON array of the gateways' cities. */
    STATESIDE_EXIT_CITIES: z.string(),
    STATESIDE_ADULT_DOMAIN: z.string(),
  })
  .parse(process.env);

async function connectFromHome() {
  await openTab("Home");
  await pressButton("Connect");
  await pressButton("Continue");
  await screen.findByRole("heading", { name: "Connected" });
}

async function resolveThroughTunnel(domain) {
  const resolver = new Resolver({ timeout: 5000, tries: 1 });
  resolver.setServers([(await tunnel.getStatus()).resolver]);
  return resolver.resolveCname(domain);
}

let host;
let tunnel;

beforeEach(async () => {
  host = startLinuxHost(JSON.parse(environment.STATESIDE_HOST_COMMAND));
  tunnel = createTunnelService(host.nativeModule);
  const services = createTestServices({ signedIn: false });
  const apiServices = createApiServices({
    apiUrl: environment.STATESIDE_API_URL,
    fetch: nodeFetch,
    secureStorage: services.secureStorage,
  });
  await renderApp({ ...services, ...apiServices, tunnel });
  await signIn(environment.STATESIDE_EMAIL, environment.STATESIDE_PASSWORD);
});

afterEach(() => host.stopHost());

it("reaches Connected after a press on Connect", async () => {
  await connectFromHome();

  expect(await tunnel.getStatus()).toMatchObject({ state: "connected", resolver: "10.64.0.2" });
});

it("acceptance 3: shows the gateway's city on Monitor as a verified US exit", async () => {
  const exitCities = JSON.parse(environment.STATESIDE_EXIT_CITIES);
  await connectFromHome();

  await openTab("Monitor");

  expect(await screen.findByText("US exit verified")).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^(${exitCities.join("|")})$`))).toBeOnTheScreen();
});

it("acceptance 7: counts a blocked adult domain on Shield in Family mode", async () => {
  await openTab("Shield");
  await pressControl("radio", "Family");
  await connectFromHome();

  const aliases = await resolveThroughTunnel(environment.STATESIDE_ADULT_DOMAIN);
  await openTab("Shield");

  expect(aliases).toEqual(["adult.blocked.invalid"]);
  expect(await screen.findByLabelText("Adult: 1")).toBeOnTheScreen();
});
