/** A group of content under a small uppercase heading, with an optional note below. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Text } from "./Text";

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color="secondary" style={styles.title}>
          {title}
        </Text>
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
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.xs },
});
