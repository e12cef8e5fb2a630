export const chartSizes = {
  valueAxisWidth: 32,
  barAxisWidth: 28,
  dateAxisHeight: 22,
  dateLabelWidth: 60,
  /** Keeps the top tick label and the selection halo inside the chart. */
  plotInset: 12,
  lineWidth: 2.5,
  sparklineWidth: 2,
  pointRadius: 3,
  samplePointRadius: 1.75,
  selectedPointRadius: 5.5,
  haloRadius: 11,
  /** Closer points are drawn without a dot. */
  minPointSpacing: 9,
  maxBarWidth: 28,
  maxVolumeBarWidth: 18,
  gridDash: '3 4',
  outlineDash: '3 2',
} as const;
