/** One finished session. A swipe toward the start edge, or a screen reader action, deletes it. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { I18nManager, StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useFormatter } from "@/lib/format";
import type { JournalSession, SessionEndReason } from "@/modules/vpn-tunnel/types";
import { spacing, type Tone, useTheme } from "@/theme";
import { Icon, type IconName, ListItem, SpringPressable, Text } from "@/ui";

const END_APPEARANCES: Record<SessionEndReason, { icon: IconName; tone: Tone }> = {
  user: { icon: "shield-check-outline", tone: "success" },
  network_lost: { icon: "wifi-off", tone: "warning" },
  kill_switch: { icon: "shield-lock-outline", tone: "danger" },
  error: { icon: "alert-outline", tone: "warning" },
};

/** It lies under the row until a swipe, so screen readers get the row's action instead. */
function DeleteButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation("history");
  const { accent, onAccent } = useTheme().tones.danger;
  return (
    <SpringPressable
      aria-hidden
      onPress={onPress}
      style={[styles.deleteButton, { backgroundColor: accent }]}
    >
      <Icon name="trash-can-outline" color={onAccent} />
      <Text variant="captionStrong" style={{ color: onAccent }}>
        {t("delete")}
      </Text>
    </SpringPressable>
  );
}

interface SessionRowProps {
  session: JournalSession;
  onDelete: (sessionId: string) => void;
}

export function SessionRow({ session, onDelete }: SessionRowProps): ReactNode {
  const { t } = useTranslation("history");
  const { colors } = useTheme();
  const { formatBytes, formatDuration, formatTime } = useFormatter();
  const { id, server_city, started_at_ms, ended_at_ms, end_reason } = session;

  const dataUsed = formatBytes(session.bytes_in + session.bytes_out);
  const details = [formatTime(started_at_ms), formatDuration(ended_at_ms - started_at_ms)];
  if (end_reason !== "user") details.push(t(`endReason.${end_reason}`));
  const renderDeleteButton = (): ReactNode => <DeleteButton onPress={() => onDelete(id)} />;

  return (
    <Swipeable
      testID={`session-${id}`}
      renderLeftActions={I18nManager.isRTL ? renderDeleteButton : undefined}
      renderRightActions={I18nManager.isRTL ? undefined : renderDeleteButton}
      overshootLeft={false}
      overshootRight={false}
    >
      <View
        accessible
        aria-label={[server_city, ...details, dataUsed].join(", ")}
        accessibilityActions={[{ name: "delete", label: t("delete") }]}
        onAccessibilityAction={() => onDelete(id)}
        style={{ backgroundColor: colors.surface }}
      >
        {/* With a `trailing` value, ListItem forms no accessibility element of its own. */}
        <ListItem
          {...END_APPEARANCES[end_reason]}
          title={server_city}
          value={dataUsed}
          subtitle={details.join(" · ")}
          trailing={null}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.xl },
});
