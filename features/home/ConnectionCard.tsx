/** Home's main card: the map, the connect button, the state, and the health and filter chips. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServer } from "@/features/servers/useServers";
import { ServerMap } from "@/features/servers/ServerMap";
import { useConnectFlow } from "@/features/tunnel/ConnectFlowProvider";
import { useConnectionStatus } from "@/features/tunnel/TunnelProvider";
import { useStateAppearance } from "@/features/tunnel/useStateAppearance";
import { radius, spacing } from "@/theme";
import { Button, Card, Grid, Text, useAnnouncement } from "@/ui";

import { ConnectButton } from "./ConnectButton";
import { ProtectionChips } from "./ProtectionChips";
import { StateDetail } from "./StateDetail";

/** The button overlaps the map's bottom edge by this much, where no server city lies. */
const BUTTON_OVERLAP = 36;

export function ConnectionCard(): ReactNode {
  const { t } = useTranslation(["tunnel", "common"]);
  const { state, server_id } = useConnectionStatus();
  const { label, tone } = useStateAppearance();
  const { connect, disconnect } = useConnectFlow();
  const server = useServer(server_id);
  useAnnouncement(label);

  return (
    <Card tone={tone === "neutral" ? undefined : tone} style={styles.card}>
      <View>
        <ServerMap tone={tone} activeCity={server?.city} />
        <View style={styles.button}>
          <ConnectButton />
        </View>
      </View>
      <View>
        <Text
          role="heading"
          variant="title"
          align="center"
          color={tone === "neutral" ? "primary" : tone}
        >
          {label}
        </Text>
        <StateDetail />
      </View>
      {state === "blocked" ? (
        <Grid>
          <Button size="sm" tone="danger" label={t("common:retry")} onPress={connect} />
          <Button
            size="sm"
            tone="danger"
            variant="secondary"
            label={t("action.disconnect")}
            onPress={disconnect}
          />
        </Grid>
      ) : (
        <ProtectionChips />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, borderRadius: radius.xl },
  button: { marginTop: -BUTTON_OVERLAP },
});
