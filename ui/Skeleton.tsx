/** Pulsing placeholders in the shape of content that is loading. */

import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { opacity, radius, sizes, spacing, useTheme } from "@/theme";

import { List } from "./List";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
}

export function Skeleton({ height = spacing.md, width = "100%" }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const pulseOpacity = useSharedValue(1);
  useEffect(() => {
    pulseOpacity.set(
      withRepeat(withTiming(opacity.disabled, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [pulseOpacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulseOpacity.get() }));

  return (
    <Animated.View
      style={[styles.block, { height, width, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

/** Presents the skeletons inside it to a screen reader as one "Loading" element. */
export function LoadingGroup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation("ui");
  return (
    <View accessible role="progressbar" aria-busy aria-label={t("loading")} style={styles.group}>
      {children}
    </View>
  );
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <LoadingGroup>
      <List>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton height={sizes.iconTile} width={sizes.iconTile} />
            <View style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="35%" />
            </View>
          </View>
        ))}
      </List>
    </LoadingGroup>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.sm },
  group: { gap: spacing.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
