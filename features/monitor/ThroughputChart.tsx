/** The live download and upload rates. Time runs in the reading direction. */

import { type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Defs, Line, LinearGradient, Path, Stop, Svg } from "react-native-svg";

import { useFormatter } from "@/lib/format";
import { spacing, type Tone, useTheme } from "@/theme";
import { Card, getDirectionSign, Grid, Icon, type IconName, Section, Text } from "@/ui";

import { buildLinePath } from "./linePath";
import { SAMPLE_COUNT, type ThroughputSample } from "./throughput";
import { useThroughput } from "./useThroughput";

const CHART_WIDTH = 320;
const CHART_HEIGHT = 88;
const SAMPLE_WIDTH = CHART_WIDTH / (SAMPLE_COUNT - 1);
const LINE_WIDTH = 2;
/** The scale never drops below 1 Mbps, so that background traffic stays near the baseline. */
const MIN_SCALE_BYTES_PER_SECOND = 125_000;

type Direction = keyof ThroughputSample;

const SERIES: Record<Direction, { icon: IconName; tone: Tone }> = {
  download: { icon: "arrow-down", tone: "brand" },
  upload: { icon: "arrow-up", tone: "success" },
};

function RateFigure({
  direction,
  sample,
}: {
  direction: Direction;
  sample: ThroughputSample | undefined;
}): ReactNode {
  const { t } = useTranslation("tunnel");
  const { tones } = useTheme();
  const { formatBitRate } = useFormatter();
  const { icon, tone } = SERIES[direction];
  const label = t(`traffic.${direction}`);
  const rate = sample ? formatBitRate(sample[direction]) : "–";

  return (
    <View accessible aria-label={`${label}: ${rate}`}>
      <View style={styles.legend}>
        <Icon name={icon} size="sm" color={tones[tone].accent} />
        <Text variant="captionStrong" color={tone}>
          {label}
        </Text>
      </View>
      <Text variant="figure" tabular numberOfLines={1} adjustsFontSizeToFit>
        {rate}
      </Text>
    </View>
  );
}

export function ThroughputChart(): ReactNode {
  const { t } = useTranslation("monitor");
  const { colors, tones } = useTheme();
  const gradientId = useId();
  const samples = useThroughput();
  const latestSample = samples.at(-1);
  const maxRate = Math.max(
    MIN_SCALE_BYTES_PER_SECOND,
    ...samples.flatMap(({ download, upload }) => [download, upload]),
  );

  // The latest sample is at the chart's end.
  const startX = (SAMPLE_COUNT - samples.length) * SAMPLE_WIDTH;

  function buildSeriesPath(direction: Direction): string {
    const plotHeight = CHART_HEIGHT - 2 * LINE_WIDTH;
    return buildLinePath(
      samples.map((sample, index) => ({
        x: startX + index * SAMPLE_WIDTH,
        y: LINE_WIDTH + (1 - sample[direction] / maxRate) * plotHeight,
      })),
    );
  }

  const downloadPath = buildSeriesPath("download");
  const downloadColor = tones[SERIES.download.tone].accent;
  const uploadColor = tones[SERIES.upload.tone].accent;

  return (
    <Section title={t("throughput")}>
      <Card>
        <Grid>
          <RateFigure direction="download" sample={latestSample} />
          <RateFigure direction="upload" sample={latestSample} />
        </Grid>
        <View
          aria-hidden
          testID="throughput-chart"
          style={{ transform: [{ scaleX: getDirectionSign() }] }}
        >
          <Svg
            width="100%"
            height={CHART_HEIGHT}
            viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
            preserveAspectRatio="none"
          >
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={downloadColor} stopOpacity={0.32} />
                <Stop offset={1} stopColor={downloadColor} stopOpacity={0.02} />
              </LinearGradient>
            </Defs>
            {[LINE_WIDTH, CHART_HEIGHT / 2].map((y) => (
              <Line
                key={y}
                x2={CHART_WIDTH}
                y1={y}
                y2={y}
                stroke={colors.border}
                strokeDasharray="3 4"
              />
            ))}
            {latestSample && (
              <Path d={`${downloadPath}V${CHART_HEIGHT}H${startX}Z`} fill={`url(#${gradientId})`} />
            )}
            <Path
              d={buildSeriesPath("upload")}
              fill="none"
              stroke={uploadColor}
              strokeWidth={LINE_WIDTH}
            />
            <Path d={downloadPath} fill="none" stroke={downloadColor} strokeWidth={LINE_WIDTH} />
          </Svg>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
