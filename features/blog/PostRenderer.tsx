/**
 * Renders Markdown as the editor's preview does: HTML stays text, only web and mail links are
 * pressable, and an image is its alt text, so that a post's body makes no third-party request.
 */

import { decode } from "html-entities";
import type { ReactNode } from "react";
import { Text, type TextStyle, View } from "react-native";
import { Renderer } from "react-native-marked";

import { spacing } from "@/theme";
import { Text as ThemedText } from "@/ui";

export const WEB_URL_PATTERN = /^https?:\/\//i;
const MAIL_URL_PATTERN = /^mailto:/i;

/** "left" follows the post's direction. The default on iOS follows the phone's language. */
const START_ALIGNMENT: TextStyle = { textAlign: "left" };

type Content = string | ReactNode[];

/** CommonMark requires an entity's semicolon, which keeps `?a=1&copy=2` intact. */
function decodeEntities(text: string): string {
  return decode(text, { scope: "strict" });
}

/** The library passes source text, in which a single newline stands for a space. */
function decodeContent(content: Content): Content {
  return typeof content === "string" ? decodeEntities(content.replaceAll("\n", " ")) : content;
}

export class PostRenderer extends Renderer {
  private readonly openLink: (url: string) => void;

  constructor(openLink: (url: string) => void) {
    super();
    this.openLink = openLink;
  }

  override text(content: Content, styles?: TextStyle): ReactNode {
    return super.text(decodeContent(content), { ...START_ALIGNMENT, ...styles });
  }

  override strong(content: Content, styles?: TextStyle): ReactNode {
    return super.strong(decodeContent(content), styles);
  }

  override em(content: Content, styles?: TextStyle): ReactNode {
    return super.em(decodeContent(content), styles);
  }

  override del(content: Content, styles?: TextStyle): ReactNode {
    return super.del(decodeContent(content), styles);
  }

  override heading(content: Content, styles?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" style={[START_ALIGNMENT, styles]}>
        {decodeContent(content)}
      </Text>
    );
  }

  /** The library's marker has a fixed width, which large text overflows. */
  override list(
    ...[isOrdered, items, , , startNumber = 1]: Parameters<Renderer["list"]>
  ): ReactNode {
    return (
      <View key={this.getKey()}>
        {items.map((item, index) => (
          <View key={index} style={{ flexDirection: "row", gap: spacing.sm }}>
            <ThemedText variant="article" color="secondary" tabular>
              {isOrdered ? `${startNumber + index}.` : "•"}
            </ThemedText>
            {item}
          </View>
        ))}
      </View>
    );
  }

  override listItem(children: ReactNode[]): ReactNode {
    return super.listItem(children, { flexShrink: 1, paddingBottom: spacing.sm });
  }

  override link(content: Content, href: string, styles?: TextStyle): ReactNode {
    const url = decodeEntities(href);
    const children = decodeContent(content);
    if (!WEB_URL_PATTERN.test(url) && !MAIL_URL_PATTERN.test(url)) {
      return (
        <ThemedText key={this.getKey()} variant="article">
          {children}
        </ThemedText>
      );
    }
    return (
      <Text key={this.getKey()} role="link" style={styles} onPress={() => this.openLink(url)}>
        {children}
      </Text>
    );
  }

  override image(_uri: string, alt = ""): ReactNode {
    return (
      <ThemedText key={this.getKey()} variant="articleEmphasis" color="secondary">
        {decodeContent(alt)}
      </ThemedText>
    );
  }

  /** The library omits the key and the margin, and puts each span of a cell on its own line. */
  override table(...[header, rows, ...styles]: Parameters<Renderer["table"]>): ReactNode {
    const joinSpans = (cells: ReactNode[][]): ReactNode[][] =>
      cells.map((spans) => [this.text(spans)]);
    return (
      <View key={this.getKey()} style={{ marginVertical: spacing.sm }}>
        {super.table(joinSpans(header), rows.map(joinSpans), ...styles)}
      </View>
    );
  }

  override linkImage(href: string, imageUrl: string, alt?: string): ReactNode {
    return this.link([this.image(imageUrl, alt)], href);
  }
}
