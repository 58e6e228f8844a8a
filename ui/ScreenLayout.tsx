/** What all screens share: safe areas, keyboard avoidance, scrolling and a pinned footer. */

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing, useTheme } from "@/theme";

import { RefreshControl } from "./RefreshControl";

export interface ScreenContentProps {
  /** Pass false when the child scrolls by itself, such as a FlatList. */
  scroll?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns the padding of a screen's content, for a list's `contentContainerStyle`. */
export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg + (hasTabBar ? 0 : insets.bottom),
  };
}

export function ScreenLayout({
  header,
  scroll = true,
  refreshing = false,
  onRefresh,
  footer,
  children,
}: ScreenContentProps & { header?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle();
  const hasFooter = Boolean(footer);

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}
    >
      {header}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.content, hasFooter && styles.aboveFooter]}
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {hasFooter && (
        <View
          style={[
            styles.footer,
            { borderColor: colors.border, paddingBottom: contentStyle.paddingBottom },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg },
  aboveFooter: { paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
  },
});
