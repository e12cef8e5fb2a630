const COMPACT_SUFFIXES = ['', 'K', 'M', 'B'];

/** Formats `value` with thousands separators and no trailing zeros: `6,879`, `1,002.5`. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return String(Number(value.toFixed(maxFractionDigits))).replace(/\d+/, integerDigits =>
    integerDigits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Formats `value` as `950`, `31.2K` or `308K`. Hermes on iOS lacks Intl's compact notation. */
export function formatCompactNumber(value: number): string {
  let scaledValue = value;
  let suffixIndex = 0;
  while (Math.round(Math.abs(scaledValue)) >= 1000 && suffixIndex < COMPACT_SUFFIXES.length - 1) {
    scaledValue /= 1000;
    suffixIndex += 1;
  }
  const fractionDigits = Math.abs(scaledValue) < 100 ? 1 : 0;
  return formatNumber(scaledValue, fractionDigits) + COMPACT_SUFFIXES[suffixIndex];
}

/** Formats `count` with its noun: `1 set`, `3 sets`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 2)} ${count === 1 ? singular : plural}`;
}
