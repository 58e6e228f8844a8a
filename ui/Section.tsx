/** A group of content under a small uppercase heading, with an optional note below. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Text } from "./Text";

interface SectionProps {
  title?: string;
  footer?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, footer, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text role="heading" variant="overline" color="secondary" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
      {footer !== undefined && (
        <Text variant="caption" color="secondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: spacing.xs },
});
