/** Big numerals with their labels: one in a tile, or several in a row. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, useTheme, type Tone } from "@/theme";

import { Card } from "./Card";
import { useIsLargeText } from "./fontScale";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface Figure {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
}

export function FigureTile({ label, value, icon, tone }: Figure): ReactNode {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      {icon !== undefined && <IconTile icon={icon} tone={tone} />}
      <View>
        <Text variant="figure" tabular>
          {value}
        </Text>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactNode {
  const { colors, tones } = useTheme();
  const isRow = !useIsLargeText();
  const dividerStyle = isRow ? styles.startDivider : styles.topDivider;
  return (
    <Card padded={false} style={isRow && styles.row}>
      {figures.map(({ label, value, icon, tone = "brand" }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[
            styles.cell,
            isRow && styles.equalWidth,
            index > 0 && dividerStyle,
            { borderColor: colors.border },
          ]}
        >
          {icon !== undefined && <Icon name={icon} size="sm" color={tones[tone].accent} />}
          <Text variant="heading" align="center" tabular numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" align="center" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  row: { flexDirection: "row" },
  cell: {
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  equalWidth: { flex: 1 },
  startDivider: { borderStartWidth: sizes.border },
  topDivider: { borderTopWidth: sizes.border },
});
