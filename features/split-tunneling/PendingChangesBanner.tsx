/** Says that the running tunnel still has the previous split settings, and offers to apply them. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTunnelStore } from "@/features/tunnel/TunnelProvider";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme";
import { Button, Text, useAnnouncement, useErrorToast } from "@/ui";

export function PendingChangesBanner(): ReactNode {
  const { t } = useTranslation("splitTunneling");
  const { tunnel } = useServices();
  const store = useTunnelStore();
  const showErrorToast = useErrorToast();
  useAnnouncement(t("pending"));

  function handleReconnect(): void {
    store.trackRequest(tunnel.reconnect()).catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      <Text variant="captionStrong" style={styles.message}>
        {t("pending")}
      </Text>
      <View style={styles.action}>
        <Button size="sm" label={t("reconnect")} onPress={handleReconnect} />
      </View>
    </View>
  );
}

// One row, because it stays above the keyboard.
const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  message: { flex: 1 },
  action: { maxWidth: "50%" },
});
