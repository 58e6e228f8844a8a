/** A list row that is one option of a single choice. */

import type { ReactNode } from "react";

import { useTheme } from "@/theme";

import { Icon } from "./Icon";
import { ListItemContent, type ListItemBaseProps } from "./ListItemContent";
import { SpringPressable } from "./SpringPressable";

interface RadioItemProps extends ListItemBaseProps {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** Replaces `subtitle` for a screen reader. */
  "aria-valuetext"?: string;
  accessibilityLanguage?: string;
}

export function RadioItem({
  selected,
  onPress,
  disabled,
  "aria-valuetext": valueText,
  accessibilityLanguage,
  ...content
}: RadioItemProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <SpringPressable
      role="radio"
      aria-label={content.title}
      aria-checked={selected}
      aria-valuetext={valueText ?? content.subtitle}
      accessibilityLanguage={accessibilityLanguage}
      disabled={disabled}
      onPress={onPress}
    >
      <ListItemContent {...content}>
        <Icon
          name={selected ? "check-circle" : "circle-outline"}
          color={selected ? tones.brand.accent : colors.controlBorder}
        />
      </ListItemContent>
    </SpringPressable>
  );
}
