/** The Home tab: the connection, its server and traffic, and shortcuts. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CauseBanner } from "@/features/home/CauseBanner";
import { ConnectionCard } from "@/features/home/ConnectionCard";
import { ServerRow } from "@/features/home/ServerRow";
import { SessionFigures } from "@/features/home/SessionFigures";
import { ShortcutTiles } from "@/features/home/ShortcutTiles";
import { IconButton, TabScreen } from "@/ui";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(["home", "settings"]);
  const navigation = useNavigation();

  return (
    <TabScreen
      title={t("title")}
      headerAction={
        <IconButton
          icon="cog-outline"
          label={t("settings:title")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <ConnectionCard />
      <CauseBanner />
      <ServerRow />
      <SessionFigures />
      <ShortcutTiles />
    </TabScreen>
  );
}
