import { fireEvent, screen, within } from "@testing-library/react-native";
import { I18nManager } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { pressButton } from "@/test/actions";
import { flushPromises, renderScreen } from "@/test/render";
import { buildSession, createTunnelTestServices } from "@/test/tunnel";

const TWO_SESSIONS = [
  buildSession({ id: "miami", server_city: "Miami" }),
  buildSession({ id: "denver", server_city: "Denver" }),
];

async function renderHistory(sessions) {
  const services = createTunnelTestServices();
  services.storage.seedItem("history", { sessions });
  await renderScreen("History", services);
  await screen.findByRole("heading", { name: "History" });
  return services;
}

/** Jest has no layout for the drag itself, so this presses the button that the swipe uncovers. */
async function pressSwipeAction(sessionId) {
  fireEvent.press(
    within(screen.getByTestId(`session-${sessionId}`)).getByText("Delete", {
      includeHiddenElements: true,
    }),
  );
  await flushPromises();
}

afterEach(() => jest.restoreAllMocks());

it("shows a session's server, duration, end reason and data used", async () => {
  await renderHistory([buildSession({ end_reason: "kill_switch" })]);

  expect(
    screen.getByLabelText(/^New York, 9:30\sAM, 1 h 5 min, Kill switch, 42 MB$/),
  ).toBeOnTheScreen();
});

it("heads each day once", async () => {
  const earlierSession = buildSession({ started_at_ms: new Date(2026, 2, 13, 23, 50).getTime() });

  await renderHistory([...TWO_SESSIONS, earlierSession]);

  expect(
    screen.getAllByRole("heading", { name: /2026/ }).map(({ props }) => props.children),
  ).toEqual(["Mar 14, 2026", "Mar 13, 2026"]);
});

it("acceptance 10: leaves one of two sessions after a swipe to delete", async () => {
  await renderHistory(TWO_SESSIONS);

  await pressSwipeAction("miami");

  expect(screen.queryByText("Miami")).toBeNull();
  expect(screen.getByText("Denver")).toBeOnTheScreen();
});

it("acceptance 10: shows the empty state after Clear all", async () => {
  await renderHistory(TWO_SESSIONS);

  await pressButton("Clear all");
  await pressButton("Clear history");

  expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
});

it("erases a deleted session from storage", async () => {
  const services = await renderHistory(TWO_SESSIONS);

  await pressSwipeAction("miami");

  expect(JSON.parse(services.storage.items.get("history")).sessions).toEqual([TWO_SESSIONS[1]]);
});

it("deletes a session through the screen reader's action", async () => {
  await renderHistory(TWO_SESSIONS);

  fireEvent(screen.getByLabelText(/^Miami/), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await flushPromises();

  expect(screen.queryByText("Miami")).toBeNull();
});

it("puts the delete button on the left in a right-to-left layout", async () => {
  jest.replaceProperty(I18nManager, "isRTL", true);

  await renderHistory([buildSession()]);

  expect(screen.UNSAFE_getByType(Swipeable).props).toMatchObject({
    renderLeftActions: expect.any(Function),
    renderRightActions: undefined,
  });
});

it("renders only a window of 5,000 sessions", async () => {
  const sessions = Array.from({ length: 5000 }, (_, index) =>
    buildSession({ id: `session-${index}`, server_city: "Miami" }),
  );

  await renderHistory(sessions);

  expect(screen.getAllByText("Miami").length).toBeLessThan(50);
});
