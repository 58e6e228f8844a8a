/** Screen containers: a tab with its large title, and a pushed screen with its back button. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { ScreenLayout, type ScreenContentProps } from "./ScreenLayout";
import { Text } from "./Text";

/** A pushed screen's title shares its row with buttons, so it scales less than other titles. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface ScreenProps extends ScreenContentProps {
  title?: string;
  headerAction?: ReactNode;
}

export function TabScreen({ title, headerAction, ...contentProps }: ScreenProps): ReactNode {
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </Text>
      {headerAction}
    </View>
  );
  return <ScreenLayout header={header} {...contentProps} />;
}

export function Screen({ title, headerAction, ...contentProps }: ScreenProps): ReactNode {
  const { t } = useTranslation("ui");
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();
  const hasHeader = canGoBack || title !== undefined || headerAction !== undefined;

  const header = hasHeader && (
    <View style={styles.header}>
      {canGoBack && (
        <IconButton
          icon="chevron-left"
          label={t("back")}
          onPress={() => {
            navigation.goBack();
          }}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </Text>
        )}
      </View>
      {headerAction}
    </View>
  );
  return <ScreenLayout header={header} {...contentProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  title: { flex: 1 },
});
