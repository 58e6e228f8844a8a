/** A row that wraps, for badges and small buttons. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

interface InlineProps {
  align?: "start" | "center";
  children: ReactNode;
}

export function Inline({ align = "start", children }: InlineProps): ReactNode {
  return <View style={[styles.row, align === "center" && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  centered: { justifyContent: "center" },
});
