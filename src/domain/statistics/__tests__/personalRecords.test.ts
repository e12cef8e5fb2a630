import type { LoadType } from '../../movement/movement';
import { buildLog } from '../../progression/__tests__/trainingLog';
import { formatRecordValue, formatTopSet, listRecords, RECORD_LABELS } from '../personalRecords';

function buildHistory(sessions: string, loadType: LoadType) {
  return buildLog('-x8', sessions, { loadType }).movementSummary!.recentEntries;
}

describe('listRecords', () => {
  it.each<[string, LoadType, string, string[]]>([
    ['none in a first session', 'external', '60x8 70x8', []],
    ['none after only warm-ups', 'external', 'w:20x5; 60x8', []],
    ['none for a tie', 'external', '60x8; 60x8', []],
    ['none for the same load in another unit', 'external', '35lbx10; 15.88x10', []],
    ['none for a lift with no completed rep', 'external', '60x8; 100x0', []],
    ['none below an older best', 'external', '70x8; 50x8; 60x8', []],
    [
      'every record of a heavier set',
      'external',
      '60x8; 62.5x8',
      ['Heaviest weight 62.5 kg', 'Best estimated 1RM 79.2 kg', 'Best set volume 500 kg'],
    ],
    ['no estimated 1RM above 12 reps', 'external', '60x12; 60x20', ['Best set volume 1,200 kg']],
    ['most reps', 'bodyweight', '-x10; -x11', ['Most reps 11 reps']],
    ['the heaviest added load', 'bodyweight', '-x10; 10x5', ['Heaviest weight 10 kg']],
    ['least assistance', 'assisted', '30x8; 40x12; 25x8', ['Least assistance 25 kg']],
    ['longest time', 'timed', '-x60; -x75', ['Longest time 75 s']],
  ])('lists %s', (_name, loadType, sessions, expected) => {
    const records = listRecords(buildHistory(sessions, loadType), loadType);
    expect(
      records.map(record => `${RECORD_LABELS[record.kind]} ${formatRecordValue(record, 'kg')}`),
    ).toEqual(expected);
  });
});

describe('formatTopSet', () => {
  it('writes the heaviest set in the unit it was entered in', () => {
    const [entry] = buildHistory('200lbx10 233lbx5', 'external');
    expect(formatTopSet(entry!, 'external', 'lb')).toBe('233 lb × 5');
  });
});
