import { buildWeight } from '../../../../test/builders/recordBuilders';
import { DEFAULT_PREFERENCES } from '../../preferences/preferences';
import { parsePlateInput, setPairCount } from '../plateInventory';
import { findPlateLoad } from '../plates';

const barbell = { ...DEFAULT_PREFERENCES.barbell.kg, unit: 'kg' };
const homeBarbell = {
  ...barbell,
  plates: [
    { weight: '20', pairCount: 1 },
    { weight: '15', pairCount: 2 },
  ],
};

describe('findPlateLoad', () => {
  it.each([
    ['loads the heaviest plates first', barbell, 92.5, ['20', '15', '1.25'], 92.5],
    ['leaves the bar empty at its own weight', barbell, 20, [], 20],
    ['returns the bar for a lighter weight', barbell, 0, [], 20],
    ['rounds up to a nearer load', barbell, 62, ['20', '1.25'], 62.5],
    ['takes the lighter load in a tie', barbell, 61.25, ['20'], 60],
    ['skips a heavy plate that prevents an exact load', homeBarbell, 80, ['15', '15'], 80],
    ['stops when the plates run out', homeBarbell, 200, ['20', '15', '15'], 120],
  ])('%s', (_name, setup, value, plates, expectedValue) => {
    expect(findPlateLoad(buildWeight(value), setup)).toEqual({
      plates,
      weight: buildWeight(expectedValue),
      isExact: value === expectedValue,
    });
  });
});

describe('parsePlateInput', () => {
  it.each([
    ['0,75', 'valid'],
    ['', 'empty'],
    ['0', 'invalid'],
    ['51', 'invalid'],
    ['0.001', 'invalid'],
    ['20.0', 'invalid'],
  ])('reads "%s" as %s', (text, expectedStatus) => {
    expect(parsePlateInput(text, barbell).status).toBe(expectedStatus);
  });
});

it('removes a plate size whose pair count is set to 0', () => {
  expect(setPairCount(homeBarbell.plates, '20', 0)).toEqual([{ weight: '15', pairCount: 2 }]);
});
