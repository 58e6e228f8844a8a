/** The brand panel at the top of Welcome: the mark inside concentric rings, and the promise. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { spacing, useTheme } from "@/theme";
import { BrandMark, Text } from "@/ui";

/** The emblem's share of the window height, so that it shrinks on a small phone. */
const EMBLEM_HEIGHT_RATIO = 0.2;
const MARK_RATIO = 0.44;
const RINGS = [
  { radius: "50%", opacity: 0.05 },
  { radius: "41%", opacity: 0.07 },
  { radius: "32%", opacity: 0.09 },
];

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation("auth");
  const { tones } = useTheme();
  const emblemSize = useWindowDimensions().height * EMBLEM_HEIGHT_RATIO;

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
      <Text role="heading" variant="largeTitle" align="center">
        Stateside
      </Text>
      <Text color="secondary" align="center">
        {t("welcome.tagline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", gap: spacing.xs, paddingHorizontal: spacing.lg },
  emblem: { alignItems: "center", justifyContent: "center", marginBottom: spacing.sm },
  mark: { position: "absolute" },
});
