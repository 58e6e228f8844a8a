/** The layout that all list rows share: icon, title over subtitle, then the row's own controls. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, type Tone } from "@/theme";

import { useIsLargeText } from "./fontScale";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** An email address has no space to wrap at, so a long one is shortened in the middle. */
const ADDRESS_TEXT_PROPS = { numberOfLines: 1, ellipsizeMode: "middle" } as const;

export interface ListItemBaseProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an app's own. */
  leading?: ReactNode;
  /** A badge, bar or button beside the text, or below it when text is large. */
  trailing?: ReactNode;
  /** Names the text that stays left-to-right. */
  ltr?: "title" | "subtitle" | "value";
}

interface ListItemContentProps extends ListItemBaseProps {
  value?: string;
  destructive?: boolean;
  children?: ReactNode;
}

export function ListItemContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  ltr,
  value,
  destructive = false,
  children,
}: ListItemContentProps): ReactNode {
  // Large text needs the full width, so the decorative icon is dropped.
  const isLargeText = useIsLargeText();
  const trailingView = Boolean(trailing) && (
    <View style={isLargeText ? styles.belowText : styles.besideText}>{trailing}</View>
  );
  return (
    <View style={styles.row}>
      {leading}
      {icon !== undefined && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="label"
            color={destructive ? "danger" : "primary"}
            ltr={ltr === "title"}
            style={styles.shrink}
          >
            {title}
          </Text>
          {value !== undefined && (
            <Text color="secondary" ltr={ltr === "value"} style={styles.shrink}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="secondary"
            ltr={ltr === "subtitle"}
            {...(ltr === "subtitle" && !isLargeText && ADDRESS_TEXT_PROPS)}
          >
            {subtitle}
          </Text>
        )}
        {isLargeText && trailingView}
      </View>
      {!isLargeText && trailingView}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  besideText: { maxWidth: "50%" },
  belowText: { alignItems: "flex-start", paddingTop: spacing.xs },
  shrink: { flexShrink: 1 },
});
