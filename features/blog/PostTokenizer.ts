/** Limits marked's GitHub dialect to the preview's: CommonMark, tables and strikethrough. */

import { MarkedTokenizer, type Token, type Tokens } from "react-native-marked";

export class PostTokenizer extends MarkedTokenizer {
  /** An HTML block is an ordinary paragraph. */
  override html(): undefined {}

  /** An inline HTML tag is ordinary text. */
  override tag(): undefined {}

  /** A bare address is not a link, because a post may quote the address of a phishing site. */
  override url(): undefined {}

  /** A single tilde is text, as in the range "3~5". */
  override del(
    source: string,
    maskedSource: string,
    previousCharacter?: string,
  ): Tokens.Del | undefined {
    return source.startsWith("~~") ? super.del(source, maskedSource, previousCharacter) : undefined;
  }

  /** react-native-marked decodes the entities in a code span, so encoding keeps it literal. */
  override codespan(source: string): Tokens.Codespan | undefined {
    const token = super.codespan(source);
    return token && { ...token, text: token.text.replaceAll("&", "&amp;") };
  }

  /** react-native-marked drops a task item's `[x]`, so it is inserted again as text. */
  override list(source: string): Tokens.List | undefined {
    const list = super.list(source);
    for (const item of list?.items.filter(({ task }) => task) ?? []) {
      const marker = item.checked ? "[x] " : "[ ] ";
      item.tokens.find(isTextBlock)?.tokens?.unshift({ type: "text", raw: marker, text: marker });
    }
    return list;
  }
}

function isTextBlock(token: Token): token is Tokens.Text | Tokens.Paragraph {
  return token.type === "text" || token.type === "paragraph";
}
