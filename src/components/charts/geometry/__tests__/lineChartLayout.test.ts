import { listDates } from '../../../../domain/calendar/localDate';
import { findNearestIndex } from '../axes';
import { buildLineChartLayout } from '../lineChartLayout';

function buildLayout(values, dates = listDates('2024-01-01', values.length)) {
  return buildLineChartLayout(
    values.map((value, index) => ({ date: dates[index], value, barValue: value })),
    324,
    234,
  );
}

function listVertices({ linePath }) {
  return linePath
    .slice(1)
    .split('L')
    .map(pair => pair.split(',').map(Number));
}

it('has no layout without a point', () => {
  expect(buildLayout([])).toBeNull();
});

it('centres a single point', () => {
  const { positions, left, right } = buildLayout([80]);
  expect(positions).toEqual([(left + right) / 2]);
});

it.each([
  [[80], ['78', '79', '80', '81', '82']],
  [
    [0, 0],
    ['0', '1', '2', '3', '4'],
  ],
  [
    [66.5, 84],
    ['50', '60', '70', '80', '90'],
  ],
])('labels %j with the round ticks %j', (values, expected) => {
  expect(buildLayout(values).valueLabels.map(label => label.text)).toEqual(expected);
});

it('gives close values above 100,000 distinct tick labels', () => {
  const texts = buildLayout([120_010, 120_050]).valueLabels.map(label => label.text);
  expect(new Set(texts).size).toBe(texts.length);
});

it('spaces points by elapsed time', () => {
  const [first, second, third] = buildLayout(
    [1, 2, 3],
    ['2027-01-01', '2027-01-02', '2027-01-11'],
  ).positions;
  expect((second - first) / (third - first)).toBeCloseTo(0.1);
});

it('labels each of two consecutive days once', () => {
  expect(buildLayout([1, 2]).dateLabels.map(label => label.text)).toEqual(['1 Jan', '2 Jan']);
});

describe('with 1,000 points', () => {
  const values = Object.assign(Array(1000).fill(80), { 333: 140, 334: 20 });
  const layout = buildLayout(values);

  it('draws the highest and the lowest value', () => {
    const heights = listVertices(layout).map(([, y]) => y);
    expect([Math.min(...heights), Math.max(...heights)]).toEqual([
      expect.closeTo(layout.valueScale(140), 0),
      expect.closeTo(layout.valueScale(20), 0),
    ]);
  });

  it('draws from the first point to the last', () => {
    const vertices = listVertices(layout);
    expect([vertices[0][0], vertices.at(-1)[0]]).toEqual([
      layout.positions[0],
      layout.positions[999],
    ]);
  });

  it('keeps every point selectable', () => {
    expect(layout.positions.map(x => findNearestIndex(layout.positions, x))).toEqual([
      ...values.keys(),
    ]);
  });

  it('writes the year in its date labels', () => {
    expect(layout.dateLabels[0].text).toBe('Jan 2024');
  });
});
