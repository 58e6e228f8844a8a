/** The outlined text input that TextField and SearchField share. */

import { useState, type ReactNode, type Ref } from "react";
import { I18nManager, StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { radius, sizes, spacing, useTheme } from "@/theme";

import { MAX_FONT_SCALE } from "./fontScale";

export interface InputProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  /** Keeps the text left-to-right in a right-to-left layout. */
  ltr?: boolean;
}

interface InputDecorationProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  ltr = false,
  invalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps & InputDecorationProps): ReactNode {
  const { colors, scheme, tones, typography } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const highlight = invalid ? tones.danger : tones.brand;
  const outline = {
    backgroundColor: colors.surface,
    borderColor: invalid || isFocused ? highlight.accent : colors.controlBorder,
    boxShadow: isFocused ? `0 0 0 3px ${highlight.border}` : undefined,
  };
  // lineHeight is omitted because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography.article;

  return (
    <View style={[styles.outline, outline, Boolean(trailing) && styles.besideButton]}>
      {leading}
      <TextInput
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={tones.brand.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text, fontFamily, fontSize },
          I18nManager.isRTL && !ltr ? styles.rightToLeft : styles.leftToRight,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.md,
    borderRadius: radius.md,
    borderWidth: sizes.border,
  },
  besideButton: { paddingEnd: spacing.xs },
  input: { flex: 1, minWidth: 0, minHeight: sizes.control, paddingVertical: spacing.sm },
  // Unlike Text, TextInput does not swap "left" and "right" in an RTL layout.
  leftToRight: { textAlign: "left", writingDirection: "ltr" },
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
});
