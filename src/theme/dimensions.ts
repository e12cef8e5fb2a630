export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
  gutter: 16,
  cardPadding: 16,
  rowPadding: 14,
  cardGap: 10,
  sectionGap: 24,
  /** Between an inline icon and its text. */
  iconGap: 6,
} as const;

export const radii = {
  sheet: 22,
  frame: 20,
  hero: 18,
  card: 14,
  control: 12,
  field: 10,
  chip: 8,
  bar: 4,
  pill: 999,
} as const;

export const borderWidths = { thin: 1, medium: 1.5, thick: 2 } as const;

export const iconSizes = { inline: 14, row: 18, button: 20, tab: 22, state: 30 } as const;

export const sizes = {
  touchTarget: 44,
  /** Main buttons and anything pressed between sets. */
  largeTouchTarget: 52,
  listRow: 56,
  tabBar: 60,
  sideRail: 88,
  listPane: 392,
  maxContentWidth: 560,
  maxMessageWidth: 280,
  pageGlow: 390,
  headerButtonWidth: 88,
  /** Clears the tab bar with its resume bar, a pinned footer and the rest bar. */
  toastBottomOffset: 132,
  multilineField: 128,
  stepperValue: 100,
  switchWidth: 50,
  switchThumb: 26,
  grabberWidth: 40,
  grabberHeight: 4,
  chip: 34,
  tag: 24,
  badge: 20,
  statusDisc: 28,
  dayDisc: 36,
  dot: 6,
  stripe: 3,
  progressLine: 4,
  progressBar: 6,
  tileSmall: 32,
  tileMedium: 44,
  tileLarge: 64,
  thumbnail: 48,
  logoLarge: 120,
  ringSmall: 64,
  ringSmallStroke: 5,
  ringLarge: 148,
  ringLargeStroke: 12,
  bodyMapSmall: 128,
  bodyMapLarge: 172,
  sparklineWidth: 64,
  sparklineHeight: 28,
  chartSmall: 56,
  chartMedium: 120,
  chartLarge: 200,
} as const;

/** Window widths in points. */
export const breakpoints = { narrow: 360, wide: 768 } as const;
