export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The margin between a screen's edge and its content. */
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  field: 12,
  card: 16,
  chip: 22,
  sheet: 24,
  header: 30,
  round: 999,
} as const;

export const minHeight = {
  titleHeader: 60,
  button: 54,
  field: 52,
  row: 56,
  chip: 36,
  touchTarget: 44,
} as const;

export const MOTION_DURATION_MS = 200;

/** Caps the font scale in bars and keys, whose height cannot grow freely. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** Caps the font scale of text that must fit one line, such as an amount. */
export const SINGLE_LINE_MAX_FONT_SCALE = 1.7;
