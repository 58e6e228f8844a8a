/** Lays tiles out in two equal columns, or in one when text is large. */

import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { useIsLargeText } from "./fontScale";

export function Grid({ children }: { children: ReactNode }): ReactNode {
  const cellStyle = useIsLargeText() ? styles.fullCell : styles.halfCell;
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  halfCell: { flexBasis: "40%", flexGrow: 1 },
  fullCell: { flexBasis: "100%" },
});
