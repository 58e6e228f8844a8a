/** A post's Markdown in the theme's typography. */

import type { ReactNode } from "react";
import { Platform } from "react-native";
import { type MarkedStyles, useMarkdown } from "react-native-marked";

import { useServices } from "@/services/ServicesContext";
import { radius, spacing, type Theme, useTheme } from "@/theme";
import { useErrorToast } from "@/ui";

import { PostRenderer, WEB_URL_PATTERN } from "./PostRenderer";
import { PostTokenizer } from "./PostTokenizer";

const MONOSPACE_FAMILY = Platform.OS === "ios" ? "Menlo" : "monospace";

function createMarkdownStyles({ colors, tones, typography }: Theme): MarkedStyles {
  const headingLayout = {
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const majorHeading = { ...typography.title, ...headingLayout };
  const minorHeading = { ...typography.heading, ...headingLayout };
  const code = { ...typography.body, fontFamily: MONOSPACE_FAMILY, fontStyle: "normal" } as const;
  return {
    text: typography.article,
    li: typography.article,
    strikethrough: typography.article,
    strong: typography.articleStrong,
    em: typography.articleEmphasis,
    link: { ...typography.article, fontStyle: "normal", textDecorationLine: "underline" },
    h1: majorHeading,
    h2: majorHeading,
    h3: minorHeading,
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    codespan: code,
    codeText: code,
    code: { marginVertical: spacing.sm, borderRadius: radius.md },
    blockquote: {
      opacity: 1,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      backgroundColor: tones.brand.background,
    },
    tableCell: { padding: spacing.sm },
    tableRow: { backgroundColor: colors.surface },
  };
}

export function PostBody({ markdown }: { markdown: string }): ReactNode {
  const theme = useTheme();
  const { links } = useServices();
  const showErrorToast = useErrorToast();
  const { border, surfaceMuted, text } = theme.colors;

  function openLink(url: string): void {
    const openUrl = WEB_URL_PATTERN.test(url) ? links.openWebPage : links.openExternalUrl;
    openUrl(url).catch(showErrorToast);
  }

  return useMarkdown(markdown, {
    renderer: new PostRenderer(openLink),
    tokenizer: new PostTokenizer(),
    styles: createMarkdownStyles(theme),
    theme: { colors: { border, text, code: surfaceMuted, link: theme.tones.brand.text } },
  });
}
