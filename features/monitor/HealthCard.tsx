/** The health ring, and each reason for a lower score with the action that fixes it. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";
import { Button, List, ListItem, ProgressRing, Text, useIsLargeText } from "@/ui";

import { HEALTH_TONES, MAX_SCORE, RISK_PENALTIES } from "./health";
import { useHealth } from "./useHealth";
import { useRiskFixes } from "./useRiskFixes";

const RING_SIZE = 104;

export function HealthCard(): ReactNode {
  const { t } = useTranslation("monitor");
  const { score, level, risks } = useHealth();
  const fixes = useRiskFixes();
  const isRow = !useIsLargeText();
  const tone = HEALTH_TONES[level];

  return (
    <List>
      <View style={[styles.summary, isRow && styles.row]}>
        <ProgressRing
          size={RING_SIZE}
          tone={tone}
          progress={score / MAX_SCORE}
          label={t("health.title")}
        >
          {/* The ring does not grow with the text size. */}
          <Text variant="largeTitle" tabular maxFontSizeMultiplier={1.2}>
            {score}
          </Text>
        </ProgressRing>
        <View style={[styles.texts, isRow && styles.fill]}>
          <Text variant="captionStrong" color="secondary">
            {t("health.title")}
          </Text>
          <Text variant="title" color={tone}>
            {t(`health.${level}.title`)}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`health.${level}.message`)}
          </Text>
        </View>
      </View>
      {risks.map((risk) => (
        <ListItem
          key={risk}
          title={t(`risk.${risk}`)}
          subtitle={
            RISK_PENALTIES[risk] === 0
              ? t("recommendation")
              : t("penalty", { count: RISK_PENALTIES[risk] })
          }
          trailing={
            fixes[risk] && (
              <Button
                size="sm"
                variant="secondary"
                accessibilityHint={t(`risk.${risk}`)}
                {...fixes[risk]}
              />
            )
          }
        />
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: "row", alignItems: "center" },
  texts: { gap: spacing.xxs },
  fill: { flex: 1 },
});
