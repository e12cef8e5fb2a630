import { formatMetricValue, METRICS } from '../metrics';
import { formatRecordValue } from '../personalRecords';

const MASS = 71_750_000;

it.each([
  ['oneRepMax', '71.8 kg'],
  ['topSet', '71.75 kg'],
])('formats the metric %s as %s', (name, expectedText) => {
  expect(formatMetricValue(MASS, METRICS[name], 'kg')).toBe(expectedText);
});

it.each([
  ['oneRepMax', '71.8 kg'],
  ['heaviestWeight', '71.75 kg'],
])('formats the record %s as %s', (kind, expectedText) => {
  expect(formatRecordValue({ kind, value: MASS }, 'kg')).toBe(expectedText);
});
