import { buildSet, buildWeight } from '../../../../test/builders/recordBuilders';
import { DEFAULT_PREFERENCES } from '../../preferences/preferences';
import { suggestWarmups } from '../warmups';

function formatWarmups(sets, unit = 'kg') {
  return suggestWarmups({ sets }, { ...DEFAULT_PREFERENCES.barbell[unit], unit })
    .map(({ weight, reps }) => `${weight.value}x${reps}`)
    .join(' ');
}

it.each([
  [20, 'kg', ''],
  [30, 'kg', '20x10'],
  [62.5, 'kg', '20x10 40x5'],
  [140, 'kg', '20x10 55x8 90x5 110x3'],
  [185, 'lb', '45x10 125x5 145x3'],
])('suggests for %d %s the warm-ups "%s"', (value, unit, expectedWarmups) => {
  expect(formatWarmups([buildSet({ weight: buildWeight(value, unit) })], unit)).toBe(
    expectedWarmups,
  );
});

it('continues above the existing warm-ups', () => {
  expect(formatWarmups([buildSet({ kind: 'warmup', weight: buildWeight(20) }), buildSet()])).toBe(
    '40x5',
  );
});
