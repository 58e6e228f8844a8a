/** A list row that is one option of a single choice. */

import type { ReactNode } from "react";

import { useTheme } from "@/theme";

import { Icon } from "./Icon";
import { ListItemContent, type ListItemBaseProps } from "./ListItemContent";
import { SpringPressable } from "./SpringPressable";

interface RadioItemProps extends ListItemBaseProps {
  selected: boolean;
  onPress: () => void;
  trailing?: ReactNode;
  disabled?: boolean;
  "aria-label"?: string;
}

export function RadioItem({
  selected,
  onPress,
  trailing,
  disabled,
  "aria-label": label,
  ...content
}: RadioItemProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <SpringPressable
      role="radio"
      aria-label={label ?? content.title}
      aria-checked={selected}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={onPress}
    >
      <ListItemContent {...content}>
        {trailing}
        <Icon
          name={selected ? "check-circle" : "circle-outline"}
          color={selected ? tones.brand.accent : colors.controlBorder}
        />
      </ListItemContent>
    </SpringPressable>
  );
}
