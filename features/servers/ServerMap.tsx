/** A dotted map of the United States that marks server cities. It is decorative, and never mirrored. */

import { type ReactNode, useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Circle, Defs, G, Path, RadialGradient, Stop, Svg } from "react-native-svg";

import { type Tone, useTheme } from "@/theme";

import { findCityPoint, GRID_SIZE, LAND_PATH } from "./mapGrid";

// Lengths are in grid cells.
const MARGIN = 2;
const VIEW_WIDTH = GRID_SIZE.width - 1 + 2 * MARGIN;
const VIEW_HEIGHT = GRID_SIZE.height - 1 + 2 * MARGIN;
const DOT_DIAMETER = 0.52;
const HIGHLIGHT_RADIUS = 14;

/** Limits the width by the window's height, so that the map leaves room on a short screen. */
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.35;
const LAND_OPACITY = 0.3;

interface ServerMapProps {
  tone: Tone;
  activeCity: string | undefined;
  otherCities?: string[];
}

export function ServerMap({ tone, activeCity, otherCities = [] }: ServerMapProps): ReactNode {
  const { colors, tones } = useTheme();
  const gradientId = useId();
  const maxWidth = useWindowDimensions().height * MAX_WIDTH_PER_WINDOW_HEIGHT;
  const { accent } = tones[tone];
  const activePoint = activeCity === undefined ? undefined : findCityPoint(activeCity);
  const otherPoints = otherCities.flatMap((city) => findCityPoint(city) ?? []);

  return (
    <View aria-hidden style={[styles.map, { maxWidth }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        {activePoint && (
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={activePoint.x}
              cy={activePoint.y}
              r={HIGHLIGHT_RADIUS}
            >
              <Stop offset={0} stopColor={accent} />
              <Stop offset={1} stopColor={accent} stopOpacity={LAND_OPACITY} />
            </RadialGradient>
          </Defs>
        )}
        <Path
          d={LAND_PATH}
          stroke={activePoint ? `url(#${gradientId})` : accent}
          strokeOpacity={activePoint ? 1 : LAND_OPACITY}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap="round"
        />
        <G fill={accent} stroke={colors.surface} strokeWidth={0.45}>
          {otherPoints.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={0.85} />
          ))}
          {activePoint && (
            <G>
              <Circle cx={activePoint.x} cy={activePoint.y} r={2.6} opacity={0.22} stroke="none" />
              <Circle cx={activePoint.x} cy={activePoint.y} r={1.2} />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    width: "100%",
    aspectRatio: VIEW_WIDTH / VIEW_HEIGHT,
    alignSelf: "center",
  },
});
