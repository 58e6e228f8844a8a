/** Says that the running tunnel still has the previous split settings, and offers to apply them. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTunnelStore } from "@/features/tunnel/TunnelProvider";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme";
import { Button, Text, useAnnouncement, useErrorToast, useIsLargeText } from "@/ui";

export function PendingChangesBanner(): ReactNode {
  const { t } = useTranslation("splitTunneling");
  const { tunnel } = useServices();
  const store = useTunnelStore();
  const showErrorToast = useErrorToast();
  const isRow = !useIsLargeText();
  useAnnouncement(t("pending"));

  function handleReconnect(): void {
    store.trackRequest(tunnel.reconnect()).catch(showErrorToast);
  }

  return (
    <View style={isRow ? styles.row : styles.column}>
      <Text variant="captionStrong" style={isRow && styles.message}>
        {t("pending")}
      </Text>
      <View style={isRow && styles.action}>
        <Button size="sm" label={t("reconnect")} onPress={handleReconnect} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  column: { gap: spacing.sm },
  message: { flex: 1 },
  action: { maxWidth: "50%" },
});
