import { buildAssessmentResult, buildScale } from '@test/factories/assessments';

import { type ChartPoint, computeChartLayout } from '../chartLayout';

const DAY_MS = 24 * 60 * 60_000;
const WIDTH = 256;

/** Each entry is a number of days since the first result, and a score. */
function computeLayout(entries: [number, number][], highlightedId = '0') {
  const results = entries.map(([day, score], index) =>
    buildAssessmentResult({ id: String(index), score, taken_at: new Date(day * DAY_MS).toISOString() }),
  );
  return computeChartLayout({ scale: buildScale(), results, highlightedId, width: WIDTH, fontScale: 1 });
}

function computeSmallestGap(points: ChartPoint[]) {
  return Math.min(...points.slice(1).map((point, index) => point.x - points[index]!.x));
}

const fiftyWeeklyEntries = Array.from({ length: 50 }, (_, index): [number, number] => [
  index * 7,
  index % 28,
]);

it('spaces points in proportion to their time', () => {
  const [first, second, third] = computeLayout([
    [0, 5],
    [10, 5],
    [40, 5],
  ]).points.map(({ x }) => x);

  expect((second! - first!) / (third! - first!)).toBeCloseTo(0.25);
});

it('puts a single point halfway along the time axis', () => {
  const [start, end] = computeLayout([
    [0, 5],
    [9, 5],
  ]).points;

  expect(computeLayout([[0, 5]]).points[0]!.x).toBeCloseTo((start!.x + end!.x) / 2);
});

it.each([
  [0, 'mild'],
  [9, 'mild'],
  [10, 'severe'],
  [27, 'severe'],
])('draws a score of %i inside the %s band', (score, expectedBandId) => {
  const { points, bandAreas } = computeLayout([[0, score]]);

  const area = bandAreas.find(({ y, height }) => y < points[0]!.y && points[0]!.y < y + height);

  expect(area?.band.id).toBe(expectedBandId);
});

it('keeps the dates of fifty points from overlapping', () => {
  expect(computeSmallestGap(computeLayout(fiftyWeeklyEntries).pointsWithDate)).toBeGreaterThanOrEqual(44);
});

it('labels the first, highlighted and last of fifty scores', () => {
  const { scoreLabels } = computeLayout(fiftyWeeklyEntries, '20');

  expect(scoreLabels.map(({ result }) => result.id)).toEqual(['0', '20', '49']);
});

it('puts a score under its point when the line falls steeply to it', () => {
  const { points, scoreLabels } = computeLayout([
    [0, 20],
    [99, 20],
    [100, 10],
  ]);

  expect(scoreLabels.at(-1)!.y).toBeGreaterThan(points.at(-1)!.y);
});
