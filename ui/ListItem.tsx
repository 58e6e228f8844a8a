/** A list row that shows information or, with `onPress`, opens something. */

import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { ListItemContent, type ListItemBaseProps } from "./ListItemContent";
import { SpringPressable } from "./SpringPressable";

interface ListItemProps extends ListItemBaseProps {
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Marks a row that leaves the app. */
  external?: boolean;
  "aria-label"?: string;
}

export function ListItem({
  trailing,
  onPress,
  disabled,
  external = false,
  "aria-label": label,
  ...content
}: ListItemProps): ReactNode {
  if (onPress === undefined) {
    return (
      // Grouping a row would make a control in `trailing` unreachable for a screen reader.
      <View accessible={trailing === undefined || label !== undefined} aria-label={label}>
        <ListItemContent {...content}>{trailing}</ListItemContent>
      </View>
    );
  }

  return (
    <SpringPressable
      role={external ? "link" : "button"}
      aria-label={label ?? content.title}
      aria-valuetext={content.value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={onPress}
    >
      <ListItemContent {...content} destructive={content.tone === "danger"}>
        {trailing ?? (
          <Icon name={external ? "open-in-new" : "chevron-right"} size={external ? "sm" : "md"} />
        )}
      </ListItemContent>
    </SpringPressable>
  );
}
