/** A Material Community icon. Icons are decorative: the control around one carries the label. */

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import { useTheme } from "@/theme";

import { getDirectionSign } from "./direction";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const ICON_SIZES = { sm: 16, md: 22, lg: 28, xl: 44 } as const;

/** Matches the icons that point along the reading direction. */
const DIRECTIONAL_NAME_PATTERN = /(^|-)(left|right|login|logout|send|open-in-new|chart-line)(-|$)/;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: string;
}

export function Icon({ name, size = "md", color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={ICON_SIZES[size]}
      color={color ?? colors.textSecondary}
      style={DIRECTIONAL_NAME_PATTERN.test(name) && { transform: [{ scaleX: getDirectionSign() }] }}
    />
  );
}
