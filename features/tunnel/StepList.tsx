/** Numbered instructions for a task in the system's settings. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "@/theme";
import { Text } from "@/ui";

export function StepList({ steps }: { steps: string[] }): ReactNode {
  const { tones } = useTheme();
  return steps.map((step, index) => (
    <View key={step} accessible style={styles.step}>
      <View style={[styles.number, { backgroundColor: tones.brand.background }]}>
        <Text variant="captionStrong" color="brand" align="center">
          {index + 1}
        </Text>
      </View>
      <Text style={styles.text}>{step}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  number: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    paddingHorizontal: spacing.sm,
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
});
