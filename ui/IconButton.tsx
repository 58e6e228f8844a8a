/** A button that shows only an icon; `label` is its accessible name. */

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radius, sizes, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Omits the background and border, for use inside a row or field. */
  plain?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  plain = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const fill = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.border,
  };
  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, !plain && fill]}
    >
      <Icon name={icon} color={plain ? colors.textSecondary : colors.text} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
  },
});
