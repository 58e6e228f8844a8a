/** Tints the card behind the connect button with the state's color. */

import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { Defs, RadialGradient, Rect, Stop, Svg } from "react-native-svg";

import { type Tone, useTheme } from "@/theme";

export function CardGradient({ tone }: { tone: Tone }): ReactNode {
  const { accent } = useTheme().tones[tone];
  const gradientId = useId();

  return (
    <Animated.View aria-hidden entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="58%" fx="50%" fy="58%" r="70%">
            <Stop offset={0.15} stopColor={accent} stopOpacity={0.2} />
            <Stop offset={0.5} stopColor={accent} stopOpacity={0.09} />
            <Stop offset={1} stopColor={accent} stopOpacity={0.02} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}
