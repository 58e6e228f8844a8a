import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "@/test/render";
import { createTestServices } from "@/test/services";

it("says that data is never sold", async () => {
  await renderScreen("Privacy", createTestServices());

  expect(screen.getByRole("heading", { name: "Your data is never sold" })).toBeOnTheScreen();
});

it("opens the privacy policy in the app's language", async () => {
  const services = createTestServices();
  await renderScreen("Privacy", services);

  fireEvent.press(screen.getByRole("link", { name: "Read the privacy policy" }));

  expect(services.links.openWebPage).toHaveBeenCalledWith(
    `${services.config.apiUrl}/portal/privacy?language=en`,
  );
});
