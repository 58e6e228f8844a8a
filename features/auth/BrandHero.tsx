/** The mark inside concentric rings, above a headline. It takes the screen's spare height. */

import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { spacing, useTheme } from "@/theme";
import { BrandMark, Text, useIsCompactWidth } from "@/ui";

const MARK_RATIO = 0.44;
const RINGS = [
  { radius: "50%", opacity: 0.05 },
  { radius: "41%", opacity: 0.07 },
  { radius: "32%", opacity: 0.09 },
];

interface BrandHeroProps {
  title: string;
  message?: string;
  /** The emblem's share of the window height, so that it shrinks on a small phone. */
  emblemRatio: number;
}

export function BrandHero({ title, message, emblemRatio }: BrandHeroProps): ReactNode {
  const { tones } = useTheme();
  const titleVariant = useIsCompactWidth() ? "title" : "largeTitle";
  const emblemSize = useWindowDimensions().height * emblemRatio;

  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.emblem}>
        <Svg width={emblemSize} height={emblemSize}>
          {RINGS.map(({ radius, opacity }) => (
            <Circle
              key={radius}
              cx="50%"
              cy="50%"
              r={radius}
              fill={tones.brand.accent}
              opacity={opacity}
            />
          ))}
        </Svg>
        <View style={styles.mark}>
          <BrandMark size={emblemSize * MARK_RATIO} />
        </View>
      </View>
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, paddingHorizontal: spacing.sm },
  emblem: { alignItems: "center", justifyContent: "center", marginBottom: spacing.sm },
  mark: { position: "absolute" },
});
