/** A card in a Grid that opens a screen. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface ActionTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ActionTile({ icon, title, subtitle, onPress }: ActionTileProps): ReactNode {
  return (
    <Card aria-label={title} aria-valuetext={subtitle} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingEnd: spacing.sm },
  texts: { gap: spacing.xxs },
});
