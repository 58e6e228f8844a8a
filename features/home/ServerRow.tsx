/** The server in use, or the one that Connect would use. It opens the server list. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSelectedServer, useServer } from "@/features/servers/useServers";
import { useServerSummary } from "@/features/servers/useServerSummary";
import { useTunnel } from "@/features/tunnel/TunnelProvider";
import { List, ListItem } from "@/ui";

export function ServerRow(): ReactNode {
  const { t } = useTranslation(["home", "servers"]);
  const navigation = useNavigation();
  const selectedServer = useSelectedServer();
  const server = useServer(useTunnel(({ status }) => status.server_id)) ?? selectedServer;
  const getServerSummary = useServerSummary();

  const title = server?.city ?? t("servers:unitedStates");
  const details = [
    !selectedServer && t("servers:automatic.title"),
    server && getServerSummary(server),
  ];

  return (
    <List>
      <ListItem
        icon={selectedServer ? "map-marker" : "lightning-bolt"}
        title={title}
        subtitle={details.filter(Boolean).join(" · ")}
        aria-label={t("server", { name: title })}
        onPress={() => navigation.navigate("Servers")}
      />
    </List>
  );
}
