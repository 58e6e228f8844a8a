/** A labelled form field with its error or hint below, and a reveal button for passwords. */

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({
  label,
  error,
  hint,
  secureTextEntry = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation("ui");
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  const revealButton = (
    <IconButton
      plain
      icon={isRevealed ? "eye-off-outline" : "eye-outline"}
      label={isRevealed ? t("hidePassword") : t("showPassword")}
      onPress={() => {
        setIsRevealed(!isRevealed);
      }}
    />
  );

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        ltr={secureTextEntry || inputProps.keyboardType === "email-address"}
        invalid={error !== undefined}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={secureTextEntry && revealButton}
        {...inputProps}
      />
      {error !== undefined && (
        <Text role="alert" variant="captionStrong" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
