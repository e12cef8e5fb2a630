export const foodSizes = {
  /** Keeps the calorie ring beside the macro bars in the narrowest two-column window. */
  overviewMinWidth: 360,
  summarySkeletonHeight: 190,
  waterSkeletonHeight: 64,
  barLabelWidth: 58,
  barValueWidth: 92,
} as const;
