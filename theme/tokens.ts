/** Raw design values. Components take colors from the themes, never from the palette. */

export const palette = {
  white: "#FFFFFF",
  gray50: "#F2F5F9",
  gray100: "#E9EEF5",
  gray200: "#DAE1EB",
  gray500: "#78869C",
  gray600: "#55647C",
  gray700: "#3C4A61",
  navy50: "#EDF2FA",
  navy200: "#C5D1E4",
  navy300: "#9DAECA",
  navy500: "#677CA0",
  navy700: "#233859",
  navy750: "#182B49",
  navy800: "#102039",
  navy850: "#0D1B33",
  navy900: "#081426",
  blue50: "#E8F1FF",
  blue100: "#C7DCFD",
  blue300: "#8DBBFF",
  blue400: "#6AA5FF",
  blue600: "#1560E0",
  blue700: "#1152C2",
  blue800: "#1F4682",
  blue900: "#122C55",
  green50: "#E5F7EE",
  green100: "#B7E6CE",
  green300: "#72E0AE",
  green400: "#3ED394",
  green600: "#0B8150",
  green700: "#08683F",
  green800: "#17523F",
  green900: "#0C2E2C",
  amber50: "#FFF4DF",
  amber100: "#F5DAA4",
  amber300: "#FFCE73",
  amber400: "#F9B93E",
  amber600: "#AD6200",
  amber700: "#834A00",
  amber800: "#5C4820",
  amber900: "#2F2A1F",
  red50: "#FFEDED",
  red100: "#F9C9CB",
  red300: "#FFA1A5",
  red400: "#FF7C83",
  red600: "#CF2B39",
  red700: "#AC1F2C",
  red800: "#652B3B",
  red900: "#331B2C",
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { sm: 8, md: 12, lg: 18, xl: 28, pill: 999 } as const;

export const sizes = { border: 1, iconTile: 40, touchTarget: 44, control: 52 } as const;

export const opacity = { disabled: 0.5, pressed: 0.75 } as const;

export const motion = {
  spring: { damping: 26, stiffness: 380, mass: 0.7 },
  durationMs: 220,
} as const;
