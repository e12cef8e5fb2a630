import { formatSet } from '../formatSet';

describe('formatSet', () => {
  it.each([
    ['60 kg × 12', 'external', '60', 12, null],
    ['0 kg × 12', 'external', '0', 12, null],
    ['12 reps', 'bodyweight', '0', 12, null],
    ['1 rep', 'bodyweight', null, 1, null],
    ['+10 kg × 8', 'bodyweight', '10', 8, null],
    ['−30 kg × 8', 'assisted', '30', 8, null],
    ['60 s', 'timed', null, 0, 60],
    ['24 kg × 40 s', 'timed', '24', 0, 40],
  ] as const)('writes %s for load type %s', (expected, loadType, value, reps, seconds) => {
    const weight = value === null ? null : ({ value, unit: 'kg' } as const);
    expect(formatSet({ weight, reps, seconds }, loadType, 'kg')).toBe(expected);
  });

  it('omits the unit in the compact form', () => {
    const set = { weight: { value: '15.876', unit: 'kg' }, reps: 8, seconds: null } as const;
    expect(formatSet(set, 'external', 'lb', { compact: true })).toBe('35 × 8');
  });
});
