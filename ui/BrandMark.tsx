/** The Stateside mark, a shield with one star. The paths are those of assets/brand/mark.svg. */

import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/theme";

const SHIELD_PATH =
  "M12 1.5C14.4 3.2 17.2 4.2 20 4.5Q20.8 4.6 20.8 5.4V11.2C20.8 16.4 17.4 20.5 12 22.5C6.6 20.5 3.2 16.4 3.2 11.2V5.4Q3.2 4.6 4 4.5C6.8 4.2 9.6 3.2 12 1.5Z";
const STAR_PATH =
  "M12 6.4L13.29 10.02L17.14 10.13L14.09 12.48L15.17 16.17L12 14L8.83 16.17L9.91 12.48L6.86 10.13L10.71 10.02Z";

export function BrandMark({ size = 88 }: { size?: number }): ReactNode {
  const { brand } = useTheme().tones;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={SHIELD_PATH} fill={brand.accent} />
      <Path d={STAR_PATH} fill={brand.onAccent} />
    </Svg>
  );
}
