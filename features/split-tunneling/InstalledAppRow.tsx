/** One installed app with its switch. Its initial stands in until the icon has loaded. */

import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { InstalledApp } from "@/modules/vpn-tunnel";
import { radius, sizes, useTheme } from "@/theme";
import { SwitchItem, Text } from "@/ui";

import { useAppIcon } from "./useInstalledApps";

function AppIcon({ app }: { app: InstalledApp }): ReactNode {
  const { colors } = useTheme();
  const iconUri = useAppIcon(app.packageName);
  const [initial] = app.name;

  if (iconUri !== null)
    return <Image testID="app-icon" source={iconUri} cachePolicy="memory" style={styles.icon} />;
  return (
    <View style={[styles.icon, styles.placeholder, { backgroundColor: colors.surfaceMuted }]}>
      <Text variant="heading" color="secondary" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

interface InstalledAppRowProps {
  app: InstalledApp;
  /** Says how the app's traffic is routed. */
  subtitle: string;
  isSelected: boolean;
  onSelectedChange: (packageName: string, isSelected: boolean) => void;
}

export function InstalledAppRow({
  app,
  subtitle,
  isSelected,
  onSelectedChange,
}: InstalledAppRowProps): ReactNode {
  return (
    <SwitchItem
      leading={<AppIcon app={app} />}
      title={app.name}
      subtitle={subtitle}
      value={isSelected}
      onValueChange={(value) => onSelectedChange(app.packageName, value)}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radius.md },
  placeholder: { alignItems: "center", justifyContent: "center" },
});
