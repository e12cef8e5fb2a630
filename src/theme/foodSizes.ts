export const foodSizes = {
  summarySkeletonHeight: 190,
  waterSkeletonHeight: 64,
  barLabelWidth: 58,
  barValueWidth: 92,
} as const;
