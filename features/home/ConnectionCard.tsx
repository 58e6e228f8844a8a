/** Home's main card: the map, the connect button, the state, and the health and filter chips. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ServerMap } from "@/features/servers/ServerMap";
import { useServer } from "@/features/servers/useServers";
import { useConnectFlow } from "@/features/tunnel/ConnectFlowProvider";
import { useConnectionStatus } from "@/features/tunnel/TunnelProvider";
import { useStateAppearance } from "@/features/tunnel/useStateAppearance";
import { radius, spacing, useTheme } from "@/theme";
import { Button, ButtonRow, Card, Text, useAnnouncement } from "@/ui";

import { CardGradient } from "./CardGradient";
import { ConnectButton } from "./ConnectButton";
import { ProtectionChips } from "./ProtectionChips";
import { StateDetail } from "./StateDetail";

/** Below this window height / fontScale, the map pushes the cause banner off the screen. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export function ConnectionCard(): ReactNode {
  const { t } = useTranslation("tunnel");
  const { tones } = useTheme();
  const { state, failure, network, server_id } = useConnectionStatus();
  const { label, tone } = useStateAppearance();
  const { connect, disconnect } = useConnectFlow();
  const server = useServer(server_id);
  const { height, fontScale } = useWindowDimensions();
  const isWindowTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const hasProblem = failure !== null || network === "captive_portal";
  useAnnouncement(label);

  return (
    <Card style={[styles.card, { borderColor: tones[tone].border }]}>
      {tone !== "neutral" && <CardGradient key={tone} tone={tone} />}
      <View>
        {(isWindowTall || !hasProblem) && <ServerMap tone={tone} activeCity={server?.city} />}
        <ConnectButton />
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
        <ButtonRow>
          <Button size="sm" tone="danger" label={t("action.retry")} onPress={connect} />
          <Button
            size="sm"
            tone="danger"
            variant="secondary"
            label={t("action.disconnect")}
            onPress={disconnect}
          />
        </ButtonRow>
      ) : (
        <ProtectionChips />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.xl,
    overflow: "hidden",
  },
});
