import { buildWeight } from '../../../../test/builders/recordBuilders';
import { createBodyWeightFormSchema } from '../bodyWeightForm';
import { buildBodyWeightTrend, findNearestBodyWeight, formatAverage } from '../bodyWeightTrend';

function buildEntry(date, value, unit = 'kg') {
  return { id: date, updatedAt: 0, date, weight: buildWeight(value, unit) };
}

describe('buildBodyWeightTrend', () => {
  it.each([
    ['an entry six days earlier', buildEntry('2027-01-05', 82), '81 kg'],
    ['no entry seven days earlier', buildEntry('2027-01-04', 82), '80 kg'],
    ['an entry in pounds', buildEntry('2027-01-10', 180, 'lb'), '80.8 kg'],
    ['only the last entry of a date', buildEntry('2027-01-11', 90), '80 kg'],
  ])('averages %s', (_name, earlierEntry, expected) => {
    const { average } = buildBodyWeightTrend([earlierEntry, buildEntry('2027-01-11', 80)]).at(-1);
    expect(formatAverage(average, 'kg')).toBe(expected);
  });
});

describe('findNearestBodyWeight', () => {
  it.each([
    ['2027-01-08', '2027-01-10'],
    ['2027-01-18', undefined],
  ])('matches %s with %s', (date, expected) => {
    const entries = [buildEntry('2027-01-04', 80), buildEntry('2027-01-10', 81)];
    expect(findNearestBodyWeight(entries, date)?.date).toBe(expected);
  });
});

describe('createBodyWeightFormSchema', () => {
  it.each([
    ['weight', ''],
    ['weight', '0'],
    ['weight', '784'],
    ['weight', '1e2'],
    ['date', '2027-01-12'],
  ])('rejects the %s "%s"', (field, text) => {
    const { error } = createBodyWeightFormSchema('kg', '2027-01-11').safeParse({
      weight: '78,4',
      date: '2027-01-11',
      [field]: text,
    });
    expect(error.issues).toMatchObject([{ path: [field] }]);
  });
});
