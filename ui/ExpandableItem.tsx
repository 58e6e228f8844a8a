/** A list row that shows or hides the content below it. */

import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { ListItemContent, type ListItemBaseProps } from "./ListItemContent";
import { SpringPressable } from "./SpringPressable";

interface ExpandableItemProps extends ListItemBaseProps {
  initiallyExpanded?: boolean;
  children: ReactNode;
}

export function ExpandableItem({
  initiallyExpanded = false,
  children,
  ...content
}: ExpandableItemProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  return (
    <View>
      <SpringPressable
        aria-label={content.title}
        aria-expanded={isExpanded}
        aria-valuetext={content.subtitle}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListItemContent {...content}>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
        </ListItemContent>
      </SpringPressable>
      {isExpanded && children}
    </View>
  );
}
