import { addDays } from '../../calendar/localDate';
import {
  describeWeightChange,
  findNearestOneRepMax,
  formatInterval,
  getDefaultComparison,
  replaceSide,
} from '../comparison';
import { getScaledSize } from '../photoFile';
import { formatTileDate } from '../photoLabels';
import { getCountdownSeconds, hasMoved } from '../shutter';

function buildSet(dayIndex) {
  return { id: `set-${dayIndex}`, date: addDays('2026-01-01', dayIndex) };
}

function buildComparison(beforeDayIndex, afterDayIndex) {
  return { before: buildSet(beforeDayIndex), after: buildSet(afterDayIndex) };
}

test.each([
  [999, null],
  [1000, 5],
  [1999, 5],
  [5999, 1],
  [6000, 0],
  [60_000, 0],
])('%i ms at rest gives a countdown of %s', (steadyMs, expected) => {
  expect(getCountdownSeconds(steadyMs)).toBe(expected);
});

test.each([
  [0.02, false],
  [0.1, true],
  [-0.1, true],
])('a change of %f g gives hasMoved = %s', (x, expected) => {
  expect(hasMoved({ x: 0, y: -1, z: 0 }, { x, y: -1, z: 0 })).toBe(expected);
});

test.each([
  [1944, 2592, 'full', { width: 1536, height: 2048 }],
  [2592, 1944, 'thumbnail', { width: 512, height: 384 }],
  [900, 1200, 'full', { width: 900, height: 1200 }],
])('scales %i × %i for size %s to %j', (width, height, size, expected) => {
  expect(getScaledSize({ width, height }, size)).toEqual(expected);
});

test.each([
  ['2026-10-11', '11 Oct'],
  ['2025-10-11', 'Oct 2025'],
])('labels the tile of %s as %s on 2027-01-11', (date, expected) => {
  expect(formatTileDate(date, '2027-01-11')).toBe(expected);
});

test('one set has no comparison', () => {
  expect(getDefaultComparison([buildSet(0)])).toBeNull();
});

test.each([
  [15, undefined, [15, 20]],
  [30, undefined, [10, 30]],
  [15, 'after', [10, 15]],
  [5, 'after', [5, 10]],
  [20, 'before', [10, 20]],
])('selecting day %i for side %s in days 10 to 20 gives %j', (dayIndex, side, expected) => {
  expect(replaceSide(buildComparison(10, 20), buildSet(dayIndex), side)).toEqual(
    buildComparison(...expected),
  );
});

test.each([
  [1, '1 day'],
  [91, '13 weeks'],
  [550, '18 months'],
  [913, '2.5 years'],
])('formats %i days as %s', (dayCount, expected) => {
  expect(formatInterval(buildComparison(0, dayCount))).toBe(expected);
});

test.each([
  ['2026-01-04', 100],
  ['2026-01-09', 110],
  ['2026-02-01', null],
])('the estimate nearest to %s is %s', (date, expected) => {
  const history = [
    { date: '2026-01-01', oneRepMax: 100 },
    { date: '2026-01-04', oneRepMax: null },
    { date: '2026-01-12', oneRepMax: 110 },
  ];

  expect(findNearestOneRepMax(history, date)).toBe(expected);
});

test.each([
  ['81.6', '78.4', { sign: -1, text: '3.2 kg' }],
  ['80', '80', { sign: 0, text: 'Same' }],
])('describes the change from %s to %s kg as %j', (before, after, expected) => {
  expect(describeWeightChange({ value: before, unit: 'kg' }, { value: after, unit: 'kg' })).toEqual(
    expected,
  );
});
