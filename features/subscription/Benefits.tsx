/** What a subscription includes. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, useTheme } from "@/theme";
import { Icon, Text } from "@/ui";

const BENEFITS = ["servers", "killSwitch", "shield", "devices"] as const;

export function Benefits(): ReactNode {
  const { t } = useTranslation("subscription");
  const { tones } = useTheme();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} role="listitem" style={styles.row}>
          <Icon name="check-circle" color={tones.success.accent} />
          <Text style={styles.text}>{t(`benefits.${benefit}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: "center", maxWidth: "100%", gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: "row", gap: spacing.md },
  text: { flexShrink: 1 },
});
