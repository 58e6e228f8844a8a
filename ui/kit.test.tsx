/** The kit's behavior, without the app's services. */

import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import {
  AccessibilityInfo,
  Dimensions,
  I18nManager,
  Platform,
  ScrollView,
  StyleSheet,
} from "react-native";

import { createI18n } from "@/lib/i18n/createI18n";
import { clearAnnouncements, getAnnouncements } from "@/test/announcements";
import { ThemeProvider } from "@/theme";

import {
  Banner,
  BottomSheet,
  Button,
  ChipGroup,
  ConfirmDialog,
  ContentHiddenContext,
  FigureRow,
  Icon,
  ListItem,
  ProgressBar,
  ProgressRing,
  SearchField,
  SwitchItem,
  Text,
  TextField,
  ToastProvider,
  useToast,
} from ".";

const i18n = createI18n("en");
const OPTIONS = [
  { value: "news", label: "News" },
  { value: "tips", label: "Tips" },
];

function Providers({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider mode="light" language="en">
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** Also waits for the icon font, which loads after the first render. */
async function renderKit(element: ReactElement) {
  render(element, { wrapper: Providers });
  await act(async () => {});
}

function getTransforms() {
  return screen.root
    .findAllByType("View")
    .flatMap((view) => StyleSheet.flatten(view.props.style)?.transform ?? []);
}

beforeEach(clearAnnouncements);

describe("Button", () => {
  it("ignores presses while it is loading", async () => {
    const onPress = jest.fn();
    await renderKit(<Button label="Save" loading onPress={onPress} />);

    fireEvent.press(screen.getByRole("button", { name: "Save", busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe("SwitchItem", () => {
  it("reports the opposite value when its row is pressed", async () => {
    const onValueChange = jest.fn();
    await renderKit(<SwitchItem title="Kill switch" value onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole("switch", { name: "Kill switch", checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe("ListItem", () => {
  it("exposes its subtitle as a value, which is spoken even when hints are off", async () => {
    await renderKit(<ListItem title="Email" subtitle="user@example.com" onPress={jest.fn()} />);

    expect(screen.getByRole("button", { name: "Email" })).toHaveAccessibilityValue({
      text: "user@example.com",
    });
  });
});

describe("ChipGroup", () => {
  it("marks only the selected option as checked", async () => {
    await renderKit(
      <ChipGroup label="Category" options={OPTIONS} value="tips" onChange={jest.fn()} />,
    );

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("Tips");
  });
});

describe("TextField", () => {
  it("reveals a password on request", async () => {
    await renderKit(<TextField label="Password" secureTextEntry />);

    fireEvent.press(screen.getByRole("button", { name: "Show password" }));

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });

  it("announces its error", async () => {
    await renderKit(<TextField label="Email" error="Enter your email." />);

    expect(getAnnouncements()).toEqual(["Enter your email."]);
  });
});

describe("SearchField", () => {
  it("clears its text", async () => {
    const onChangeText = jest.fn();
    await renderKit(<SearchField label="Search" value="maps" onChangeText={onChangeText} />);

    fireEvent.press(screen.getByRole("button", { name: "Clear search" }));

    expect(onChangeText).toHaveBeenCalledWith("");
  });
});

describe("ProgressBar", () => {
  it("limits its value to 100", async () => {
    await renderKit(<ProgressBar label="Load" progress={1.4} />);

    expect(screen.getByRole("progressbar", { name: "Load" })).toHaveAccessibilityValue({
      now: 100,
    });
  });
});

describe("sheets and dialogs", () => {
  it("closes a sheet on Android's back button", async () => {
    const onClose = jest.fn();
    await renderKit(
      <BottomSheet visible title="Rename" onClose={onClose}>
        <Text>Name</Text>
      </BottomSheet>,
    );

    fireEvent(screen.getByText("Name"), "requestClose");

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("keeps a sheet's footer outside its scrolling content", async () => {
    await renderKit(
      <BottomSheet visible title="Rename" footer={<Text>Save</Text>} onClose={jest.fn()}>
        <Text>Name</Text>
      </BottomSheet>,
    );

    expect(screen.getByText("Save")).toBeOnTheScreen();
    expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText("Save")).toBeNull();
  });

  it("keeps a dialog open while its action runs", async () => {
    const onCancel = jest.fn();
    await renderKit(
      <ConfirmDialog
        visible
        loading
        title="Remove?"
        message="This is final."
        confirmLabel="Remove"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );

    fireEvent(screen.getByText("Remove?"), "requestClose");

    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe("Banner", () => {
  it.each(["success", "warning", "danger"])("announces a %s banner in full", async (tone) => {
    await renderKit(<Banner tone={tone} title="Link sent" message="Check your email." />);

    expect(getAnnouncements()).toEqual(["Link sent. Check your email."]);
  });

  it("queues its announcement on iOS, where it would interrupt the previous one", async () => {
    const platform = jest.replaceProperty(Platform, "OS", "ios");

    await renderKit(<Banner tone="danger" message="Blocked" />);
    platform.restore();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Blocked", {
      queue: true,
    });
  });

  it("is not announced while the app's content is hidden", async () => {
    await renderKit(
      <ContentHiddenContext value>
        <Banner tone="danger" message="Blocked" />
      </ContentHiddenContext>,
    );

    expect(getAnnouncements()).toEqual([]);
  });
});

describe("toasts", () => {
  function ToastButton({ message }: { message: string }) {
    const showToast = useToast();
    return <Button label={`Show ${message}`} onPress={() => showToast(message)} />;
  }

  afterEach(() => jest.useRealTimers());

  it("replaces the current toast with a new one", async () => {
    await renderKit(
      <>
        <ToastButton message="first" />
        <ToastButton message="second" />
      </>,
    );
    fireEvent.press(screen.getByRole("button", { name: "Show first" }));

    fireEvent.press(screen.getByRole("button", { name: "Show second" }));

    expect(await screen.findByText("second")).toBeOnTheScreen();
    expect(screen.queryByText("first")).toBeNull();
  });

  it("removes a toast after its timeout", async () => {
    await renderKit(<ToastButton message="saved" />);
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole("button", { name: "Show saved" }));

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.queryByText("saved")).toBeNull();
  });
});

describe("at 200% text size", () => {
  const defaultWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 390, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it("moves a row's trailing content into the text column", async () => {
    await renderKit(<ListItem title="Yearly" subtitle="Renews" trailing={<Text>Active</Text>} />);

    const [row] = screen.toJSON().children;

    expect(row.children).toHaveLength(1);
    expect(screen.getByText("Active")).toBeOnTheScreen();
  });

  it("wraps an email address instead of shortening it", async () => {
    await renderKit(<ListItem title="Email" subtitle="user@example.com" ltr="subtitle" />);

    expect(screen.getByText("user@example.com")).not.toHaveProp("numberOfLines");
  });

  it("stacks a row of figures", async () => {
    await renderKit(<FigureRow figures={OPTIONS} />);

    expect(screen.root).not.toHaveStyle({ flexDirection: "row" });
  });
});

describe("in a right-to-left layout", () => {
  let direction: jest.ReplaceProperty<boolean>;
  beforeAll(() => {
    direction = jest.replaceProperty(I18nManager, "isRTL", true);
  });
  afterAll(() => direction.restore());

  it("mirrors a directional icon", async () => {
    await renderKit(<Icon name="chevron-right" />);

    expect(screen.root).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  it("does not mirror an icon whose name only contains a direction", async () => {
    await renderKit(<Icon name="copyright" />);

    expect(screen.root).not.toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  it("mirrors a progress ring", async () => {
    await renderKit(<ProgressRing progress={0.3} />);

    expect(getTransforms()).toContainEqual({ scaleX: -1 });
  });

  it("moves the thumb of an enabled switch to the left", async () => {
    await renderKit(<SwitchItem title="Kill switch" value onValueChange={jest.fn()} />);

    expect(getTransforms().find((transform) => "translateX" in transform).translateX).toBeLessThan(
      0,
    );
  });

  it("isolates an address as left-to-right text", async () => {
    await renderKit(<Text ltr>10.64.0.2</Text>);

    expect(screen.getByText("\u206610.64.0.2\u2069")).toBeOnTheScreen();
  });

  it("aligns a text field to the right", async () => {
    await renderKit(<TextField label="Name" />);

    expect(screen.getByLabelText("Name")).toHaveStyle({ textAlign: "right" });
  });

  it("keeps an email field left-to-right", async () => {
    await renderKit(<TextField label="Email" keyboardType="email-address" />);

    expect(screen.getByLabelText("Email")).toHaveStyle({ writingDirection: "ltr" });
  });
});
