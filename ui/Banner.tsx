/** An inline message with an optional action. Successes, warnings and errors are announced. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useTheme, type Tone } from "@/theme";

import { Button, type ButtonAction } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONE_ICONS } from "./toneIcons";
import { useAnnouncement } from "./useAnnouncement";

interface BannerProps {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({ tone = "brand", title, message, icon, action }: BannerProps): ReactNode {
  const { tones } = useTheme();
  const isAlert = tone === "warning" || tone === "danger";
  const announcement = title === undefined ? message : `${title}. ${message}`;
  useAnnouncement(isAlert || tone === "success" ? announcement : undefined);

  return (
    <Card tone={tone} style={styles.banner}>
      <View accessible role={isAlert ? "alert" : undefined} style={styles.row}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={tones[tone].accent} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        </View>
      </View>
      {action !== undefined && (
        <Button
          size="sm"
          tone={tone}
          variant={tone === "brand" ? "primary" : "outline"}
          {...action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, justifyContent: "center", gap: spacing.xxs },
});
