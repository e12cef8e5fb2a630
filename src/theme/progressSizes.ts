export const progressSizes = {
  /** The window width from which the detail pane has room for two cards side by side. */
  twoColumnDetailBreakpoint: 1080,
  /** Below this window width, the list pane is as narrow as the smallest phones. */
  narrowListPaneBreakpoint: 840,
  muscleLabelWidth: 66,
  muscleCountWidth: 20,
  recordBadge: 18,
  recordBadgeIcon: 9,
  legendMark: 10,
} as const;
