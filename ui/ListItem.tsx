/** A list row that shows information or, with `onPress`, opens something. */

import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { ListItemContent, type ListItemBaseProps } from "./ListItemContent";
import { SpringPressable } from "./SpringPressable";

interface ListItemProps extends ListItemBaseProps {
  value?: string;
  /** Replaces the chevron. */
  trailingIcon?: IconName;
  onPress?: () => void;
  disabled?: boolean;
  /** Marks a row that leaves the app. */
  external?: boolean;
  "aria-label"?: string;
}

export function ListItem({
  trailingIcon = "chevron-right",
  onPress,
  disabled,
  external = false,
  "aria-label": label,
  ...content
}: ListItemProps): ReactNode {
  if (onPress === undefined) {
    return (
      // Grouping a row would make a control in `trailing` unreachable for a screen reader.
      <View accessible={content.trailing === undefined || label !== undefined} aria-label={label}>
        <ListItemContent {...content} />
      </View>
    );
  }

  return (
    <SpringPressable
      role={external ? "link" : "button"}
      aria-label={label ?? content.title}
      aria-valuetext={[content.value, content.subtitle].filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={onPress}
    >
      <ListItemContent {...content} destructive={content.tone === "danger"}>
        <Icon name={external ? "open-in-new" : trailingIcon} size={external ? "sm" : "md"} />
      </ListItemContent>
    </SpringPressable>
  );
}
