import { fireEvent, screen } from "@testing-library/react-native";

import sharedCases from "@/test/markdownCases.json";
import { renderWithProviders } from "@/test/render";
import { createTestServices } from "@/test/services";

import { PostBody } from "./PostBody";

async function renderMarkdown(markdown: string) {
  const services = createTestServices();
  await renderWithProviders(<PostBody markdown={markdown} />, services);
  return services;
}

// The server's tests render the same cases.
it.each(sharedCases)("agrees with the editor's preview on $markdown", async (expected) => {
  const { links } = await renderMarkdown(expected.markdown);

  for (const link of screen.queryAllByRole("link")) fireEvent.press(link);

  expect(screen.root).toHaveTextContent(expected.text, {
    exact: false,
    normalizer: (text) => text,
  });
  expect(links.openWebPage.mock.calls.flat()).toEqual(expected.links);
});

it("gives a heading its role", async () => {
  await renderMarkdown("## Before you travel");

  expect(screen.getByRole("heading", { name: "Before you travel" })).toBeOnTheScreen();
});

it.each(["مرحبا", "## مرحبا"])("aligns %j with the post's direction", async (markdown) => {
  await renderMarkdown(markdown);

  expect(screen.getByText("مرحبا")).toHaveStyle({ textAlign: "left" });
});

it("numbers a list from its first number", async () => {
  await renderMarkdown("3. Connect\n4. Browse");

  expect(screen.root).toHaveTextContent("3.Connect4.Browse");
});

it("joins the lines of a paragraph with a space", async () => {
  await renderMarkdown("first\nsecond");

  expect(screen.getByText("first second", { normalizer: (text) => text })).toBeOnTheScreen();
});

it("opens a web link in the in-app browser", async () => {
  const { links } = await renderMarkdown("[Guide](https://example.com/guide)");

  fireEvent.press(screen.getByRole("link", { name: "Guide" }));

  expect(links.openWebPage).toHaveBeenCalledWith("https://example.com/guide");
});

it("hands a mail link to the mail app", async () => {
  const { links } = await renderMarkdown("[Write](mailto:team@example.com)");

  fireEvent.press(screen.getByRole("link", { name: "Write" }));

  expect(links.openExternalUrl).toHaveBeenCalledWith("mailto:team@example.com");
});

it.each([
  "[Open](javascript:alert(1))",
  "[Open](JaVaScRiPt:alert(1))",
  "[Open](data:text/html,page)",
  "[Open](file:///notes.txt)",
  "[Open](intent://example.com)",
  "[Open][target]\n\n[target]: javascript:alert(1)",
  "[![Open](https://example.com/a.png)](javascript:alert(1))",
])("shows %j as text that is not a link", async (markdown) => {
  await renderMarkdown(markdown);

  expect(screen.getByText("Open")).toBeOnTheScreen();
  expect(screen.queryByRole("link")).toBeNull();
});

it("shows HTML as text", async () => {
  await renderMarkdown("<script>alert(1)</script>");

  expect(screen.getByText("<script>alert(1)</script>")).toBeOnTheScreen();
});

it("shows an image as its alt text and does not load it", async () => {
  await renderMarkdown("![A diagram](https://example.com/pixel.png)");

  expect(screen.getByText("A diagram")).toBeOnTheScreen();
  expect(screen.root.findAllByProps({ uri: "https://example.com/pixel.png" })).toEqual([]);
});

it("renders a table's cells", async () => {
  await renderMarkdown("| Mode |\n| --- |\n| Family |");

  expect(screen.getByText("Family")).toBeOnTheScreen();
});

it("keeps the spans of a table cell in one text", async () => {
  await renderMarkdown("| Mode |\n| --- |\n| Blocks **adult** sites |");

  expect(screen.getByText("Blocks adult sites")).toBeOnTheScreen();
});
