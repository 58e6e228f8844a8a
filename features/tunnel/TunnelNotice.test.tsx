import { screen } from "@testing-library/react-native";

import { pressButton } from "@/test/actions";
import { STATUSES } from "@/test/fakes/fakeTunnel";
import { renderApp } from "@/test/render";
import { createTestServices } from "@/test/services";

it("lets a signed-out user disconnect a blocking tunnel on Welcome", async () => {
  const services = createTestServices({ signedIn: false });
  services.tunnel.emitStatus(STATUSES.blocked);
  await renderApp(services);
  await screen.findByText("Blocked by kill switch");

  await pressButton("Disconnect");

  expect(screen.queryByText("Blocked by kill switch")).toBeNull();
});
