import type { AssessmentScore, Scale, ScaleBand } from './queries';

export const CHART_FONT_SIZE = 11;

const PLOT_HEIGHT = 156;
const AVERAGE_CHARACTER_WIDTH = 6;
const CAP_HEIGHT_RATIO = 0.7;
const DATE_LABEL_WIDTH = 44;
const SCORE_LABEL_WIDTH = 17;
const SCORE_LABEL_OFFSET = 9;
const LABEL_HEIGHT = 14;
// With more points, a label on each one would cover the line.
const MAX_SPARSE_POINT_COUNT = 12;

export type ChartPoint = { result: AssessmentScore; x: number; y: number };

export type ChartLayout = {
  height: number;
  /** The baselines of the dates and of the years under them. */
  dateY: number;
  yearY: number;
  isDense: boolean;
  bandAreas: { band: ScaleBand; y: number; height: number }[];
  /** Each list is in order of time. */
  points: ChartPoint[];
  scoreLabels: ChartPoint[];
  pointsWithDate: ChartPoint[];
};

type ChartInput = {
  scale: Scale;
  results: AssessmentScore[];
  highlightedId: string;
  width: number;
  fontScale: number;
};

/** Keeps each of `candidates`, in their order of priority, unless it is within `minGap` of a kept one. */
function selectSpacedPoints(candidates: ChartPoint[], minGap: number): ChartPoint[] {
  const selectedPoints: ChartPoint[] = [];
  for (const candidate of candidates) {
    if (selectedPoints.every(({ x }) => Math.abs(x - candidate.x) >= minGap)) {
      selectedPoints.push(candidate);
    }
  }
  return selectedPoints.sort((first, second) => first.x - second.x);
}

/** Positions results in proportion to their time. The right margin is kept for the bands' names. */
export function computeChartLayout({
  scale,
  results,
  highlightedId,
  width,
  fontScale,
}: ChartInput): ChartLayout {
  const labelHeight = LABEL_HEIGHT * fontScale;
  const longestNameLength = Math.max(...scale.bands.map((band) => band.short_name.length));
  const minX = (DATE_LABEL_WIDTH * fontScale) / 2;
  const maxX = width - (longestNameLength * AVERAGE_CHARACTER_WIDTH + SCORE_LABEL_WIDTH) * fontScale;
  const times = results.map((result) => Date.parse(result.taken_at));
  const startTime = Math.min(...times);
  const timeSpan = Math.max(...times) - startTime;
  const heightPerPoint = PLOT_HEIGHT / (scale.max_score - scale.min_score + 1);

  const computeX = (time: number): number =>
    minX + (maxX - minX) * (timeSpan === 0 ? 0.5 : (time - startTime) / timeSpan);
  // Each score has a strip of the plot, so that no point lies on the border of two bands.
  const computeStripTop = (score: number): number => labelHeight + (scale.max_score - score) * heightPerPoint;

  const points = results
    .map((result) => ({
      result,
      x: computeX(Date.parse(result.taken_at)),
      y: computeStripTop(result.score) + heightPerPoint / 2,
    }))
    .sort((first, second) => Date.parse(first.result.taken_at) - Date.parse(second.result.taken_at));
  const highlightedPoints = points.filter(({ result }) => result.id === highlightedId);
  const keyPoints = [...highlightedPoints, ...points.slice(-1), ...points.slice(0, 1)];
  const isDense = points.length > MAX_SPARSE_POINT_COUNT;
  const plotBottom = labelHeight + PLOT_HEIGHT;
  const scoreLabelWidth = SCORE_LABEL_WIDTH * fontScale;
  const pointsWithScore = selectSpacedPoints(
    isDense ? keyPoints : [...keyPoints, ...points],
    scoreLabelWidth,
  );

  /** A score goes above its point, unless the line passes there and there is room below. */
  function computeScoreBaseline({ x, y }: ChartPoint): number {
    const isLineAbove = points.some(
      (other) => Math.abs(other.x - x) < scoreLabelWidth && other.y < y - SCORE_LABEL_OFFSET,
    );
    const baselineBelow = y + SCORE_LABEL_OFFSET + CHART_FONT_SIZE * fontScale * CAP_HEIGHT_RATIO;
    return isLineAbove && baselineBelow <= plotBottom ? baselineBelow : y - SCORE_LABEL_OFFSET;
  }

  return {
    height: plotBottom + 2.3 * labelHeight,
    dateY: plotBottom + 1.1 * labelHeight,
    yearY: plotBottom + 2.1 * labelHeight,
    isDense,
    bandAreas: scale.bands.map((band) => ({
      band,
      y: computeStripTop(band.max_score),
      height: (band.max_score - band.min_score + 1) * heightPerPoint,
    })),
    points,
    scoreLabels: pointsWithScore.map((point) => ({ ...point, y: computeScoreBaseline(point) })),
    pointsWithDate: selectSpacedPoints([...keyPoints, ...points], DATE_LABEL_WIDTH * fontScale),
  };
}
