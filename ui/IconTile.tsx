/** An icon in a tinted rounded square. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, sizes, useTheme, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";

const LARGE_TILE_SIZE = 56;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: "md" | "lg";
  solid?: boolean;
}

export function IconTile({
  icon,
  tone = "brand",
  size = "md",
  solid = false,
}: IconTileProps): ReactNode {
  const { accent, background, border, onAccent } = useTheme().tones[tone];
  const fill = solid
    ? { backgroundColor: accent, borderColor: accent }
    : { backgroundColor: background, borderColor: border };
  return (
    <View style={[styles.tile, styles[size], fill]}>
      <Icon name={icon} size={size} color={solid ? onAccent : accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderWidth: sizes.border },
  md: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radius.md },
  lg: { width: LARGE_TILE_SIZE, height: LARGE_TILE_SIZE, borderRadius: radius.lg },
});
