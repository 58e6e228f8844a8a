/** A bar for each of the last seven days' blocked totals. Days run in the reading direction. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "@/lib/format";
import { radius, spacing, useTheme } from "@/theme";
import { Card, Section, Text } from "@/ui";

import { useWeekTotals } from "./CountsProvider";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 104;
/** Seven labels share one row, so they shrink to fit. A screen reader gets each day in full. */
const FITTED_TEXT_PROPS = {
  align: "center",
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
} as const;

export function WeekChart(): ReactNode {
  const { t } = useTranslation("shield");
  const { formatDay, formatNumber, formatWeekday } = useFormatter();
  const { accent, border } = useTheme().tones.brand;
  const days = useWeekTotals();
  const weekTotal = days.reduce((sum, { total }) => sum + total, 0);
  const maxTotal = Math.max(1, ...days.map(({ total }) => total));

  return (
    <Section title={t("week.title")} footer={t("privacyNote")}>
      <Card>
        <View accessible>
          <Text variant="figure" tabular>
            {formatNumber(weekTotal)}
          </Text>
          <Text variant="caption" color="secondary">
            {t(weekTotal > 0 ? "week.total" : "week.empty")}
          </Text>
        </View>
        <View style={styles.chart}>
          {days.map(({ date, total }, index) => {
            const isToday = index === days.length - 1;
            const height = Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * MAX_BAR_HEIGHT);
            const color = isToday ? "brand" : "secondary";
            return (
              <View
                key={date}
                accessible
                aria-label={`${formatDay(date)}: ${formatNumber(total)}`}
                style={styles.day}
              >
                <Text {...FITTED_TEXT_PROPS} variant="tabLabel" color={color}>
                  {formatNumber(total)}
                </Text>
                <View
                  style={[styles.bar, { height, backgroundColor: isToday ? accent : border }]}
                />
                <Text {...FITTED_TEXT_PROPS} variant="tabLabel" color={color}>
                  {formatWeekday(date)}
                </Text>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  day: { flex: 1, gap: spacing.xs },
  bar: { marginHorizontal: spacing.xs, borderRadius: radius.sm },
});
