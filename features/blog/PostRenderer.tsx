/**
 * Renders Markdown as the editor's preview does: HTML stays text, only web and mail links are
 * pressable, and an image is its alt text, so that a post's body makes no third-party request.
 */

import type { ReactNode } from "react";
import { Text, type TextStyle, View } from "react-native";
import { Renderer } from "react-native-marked";

import { spacing } from "@/theme";
import { Text as ThemedText } from "@/ui";

export const WEB_URL_PATTERN = /^https?:\/\//i;
const MAIL_URL_PATTERN = /^mailto:/i;

export class PostRenderer extends Renderer {
  private readonly openLink: (url: string) => void;

  constructor(openLink: (url: string) => void) {
    super();
    this.openLink = openLink;
  }

  /** In CommonMark, a single newline inside a paragraph is a space. */
  override text(text: string | ReactNode[], styles?: TextStyle): ReactNode {
    return super.text(typeof text === "string" ? text.replaceAll("\n", " ") : text, styles);
  }

  override heading(text: string | ReactNode[], styles?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" style={styles}>
        {text}
      </Text>
    );
  }

  override listItem(children: ReactNode[]): ReactNode {
    return super.listItem(children, { flexShrink: 1, paddingBottom: spacing.sm });
  }

  override link(children: string | ReactNode[], href: string, styles?: TextStyle): ReactNode {
    if (!WEB_URL_PATTERN.test(href) && !MAIL_URL_PATTERN.test(href)) {
      return (
        <ThemedText key={this.getKey()} variant="article">
          {children}
        </ThemedText>
      );
    }
    return (
      <Text key={this.getKey()} role="link" style={styles} onPress={() => this.openLink(href)}>
        {children}
      </Text>
    );
  }

  override image(_uri: string, alt?: string): ReactNode {
    return (
      <ThemedText key={this.getKey()} variant="articleEmphasis" color="secondary">
        {alt}
      </ThemedText>
    );
  }

  /** Adds the key and the margin that the library omits for a table. */
  override table(...tableArguments: Parameters<Renderer["table"]>): ReactNode {
    return (
      <View key={this.getKey()} style={{ marginVertical: spacing.sm }}>
        {super.table(...tableArguments)}
      </View>
    );
  }

  override linkImage(href: string, imageUrl: string, alt?: string): ReactNode {
    return this.link([this.image(imageUrl, alt)], href);
  }
}
