/** Pull to refresh in the theme's colors. */

import type { ReactNode } from "react";
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "@/theme";

/** Forwards all props, because Android's ScrollView passes `style` and `children` to it. */
export function RefreshControl(props: RefreshControlProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <NativeRefreshControl
      tintColor={tones.brand.accent}
      colors={[tones.brand.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
