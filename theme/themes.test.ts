/** Checks WCAG 2 contrast for each pair of colors that the kit draws together. */

import { type ColorTheme, darkTheme, lightTheme } from "./themes";

type ColorPair = [description: string, foreground: string, background: string];

function computeLuminance(hexColor: string) {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function computeContrast(foreground: string, background: string) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minContrast: number, pairs: ColorPair[]) {
  return pairs.filter(
    ([, foreground, background]) => !(computeContrast(foreground, background) >= minContrast),
  );
}

function listBackgrounds({ colors, tones }: ColorTheme) {
  const toneBackgrounds = Object.values(tones).map((tone) => tone.background);
  return [colors.page, colors.surface, colors.surfaceMuted, ...toneBackgrounds];
}

function pairWithBackgrounds(theme: ColorTheme, description: string, color: string): ColorPair[] {
  return listBackgrounds(theme).map((background) => [description, color, background]);
}

it("computes WCAG's reference contrast values", () => {
  expect(computeContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(computeContrast("#777777", "#FFFFFF")).toBeCloseTo(4.48);
});

describe.each([lightTheme, darkTheme])("$scheme theme", (theme) => {
  const tones = Object.entries(theme.tones);

  it("gives every text color 4.5:1 on every background", () => {
    const pairs = [
      ...pairWithBackgrounds(theme, "text", theme.colors.text),
      ...pairWithBackgrounds(theme, "textSecondary", theme.colors.textSecondary),
      ...tones.flatMap(([name, tone]) => pairWithBackgrounds(theme, name, tone.text)),
    ];

    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  it("gives text on a solid accent 4.5:1", () => {
    const pairs = tones.map(([name, tone]): ColorPair => [name, tone.onAccent, tone.accent]);

    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  it("gives icons and control outlines 3:1 on every background", () => {
    const pairs = [
      ...pairWithBackgrounds(theme, "controlBorder", theme.colors.controlBorder),
      ...tones.flatMap(([name, tone]) => pairWithBackgrounds(theme, name, tone.accent)),
    ];

    expect(findPairsBelow(3, pairs)).toEqual([]);
  });
});
