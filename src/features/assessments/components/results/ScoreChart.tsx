/* eslint-disable @typescript-eslint/no-deprecated -- The x and y attributes of Rect and Text inherit the tag of the transform props of the same name. */
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Polyline, Rect, Text } from 'react-native-svg';

import { useAccountCalendar } from '@/sync/useAccount';
import { FONT_FAMILY, usePalette } from '@/theme';
import { formatDate } from '@/utils/dateFormatting';
import { getYear, type PlainDate } from '@/utils/plainDates';

import { CHART_FONT_SIZE, type ChartPoint, computeChartLayout } from '../../chartLayout';
import type { AssessmentScore, Scale } from '../../queries';

// Larger labels would leave no room for the line. The list under the chart scales fully.
const MAX_FONT_SCALE = 1.4;
// A screen reader hears the first result and this many of the latest.
const DESCRIBED_LATEST_POINT_COUNT = 4;
// A stronger fill would take the bands' names below a contrast of 4.5 in the dark theme.
const MAX_BAND_OPACITY = 0.23;
const BAND_GAP = 2;

type ScoreChartProps = { scale: Scale; results: AssessmentScore[]; highlightedId: string };

export function ScoreChart({ scale, results, highlightedId }: ScoreChartProps): ReactNode {
  const { t } = useTranslation('assessments');
  const { toLocal } = useAccountCalendar();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const layout = computeChartLayout({ scale, results, highlightedId, width, fontScale });
  const fontSize = CHART_FONT_SIZE * fontScale;
  const labelProps = { fontSize, fontFamily: FONT_FAMILY.regular, fill: palette.textSecondary };
  const getDate = (point: ChartPoint): PlainDate => toLocal(point.result.taken_at).date;
  const labeledYears = layout.pointsWithDate.map((point) => getYear(getDate(point)));

  const description = t('chart.description', {
    scale: scale.short_name,
    count: results.length,
    points: layout.points
      .filter((_, index) => index === 0 || index >= results.length - DESCRIBED_LATEST_POINT_COUNT)
      .map((point) =>
        t('chart.point', { score: point.result.score, date: formatDate(getDate(point), 'long') }),
      )
      .join('; '),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: layout.height }}
    >
      {width > 0 && (
        <Svg width={width} height={layout.height}>
          {layout.bandAreas.map(({ band, y, height }, index) => (
            <Fragment key={band.id}>
              <Rect
                y={y + BAND_GAP / 2}
                width={width}
                height={height - BAND_GAP}
                rx={5}
                fill={palette.accentMark}
                fillOpacity={(MAX_BAND_OPACITY * (index + 0.6)) / scale.bands.length}
              />
              <Text {...labelProps} x={width - 6} y={y + height / 2 + fontSize / 3} textAnchor="end">
                {band.short_name}
              </Text>
            </Fragment>
          ))}
          <Polyline
            points={layout.points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={palette.text}
            strokeWidth={layout.isDense ? 1.5 : 2}
            strokeLinejoin="round"
          />
          {layout.points.map(({ result, x, y }) =>
            result.id === highlightedId ? (
              <Circle key={result.id} cx={x} cy={y} r={6} fill={palette.accentMark} />
            ) : (
              <Circle key={result.id} cx={x} cy={y} r={layout.isDense ? 1.7 : 4} fill={palette.text} />
            ),
          )}
          {layout.scoreLabels.map(({ result, x, y }) => (
            <Text
              key={result.id}
              x={x}
              y={y}
              textAnchor="middle"
              fontSize={fontSize}
              fontFamily={FONT_FAMILY.semibold}
              fill={palette.text}
            >
              {String(result.score)}
            </Text>
          ))}
          {layout.pointsWithDate.map((point, index) => (
            <Fragment key={point.result.id}>
              <Text {...labelProps} x={point.x} y={layout.dateY} textAnchor="middle">
                {formatDate(getDate(point), 'shortDayMonth')}
              </Text>
              {labeledYears[index] !== labeledYears[index - 1] && (
                <Text {...labelProps} x={point.x} y={layout.yearY} textAnchor="middle">
                  {String(labeledYears[index])}
                </Text>
              )}
            </Fragment>
          ))}
        </Svg>
      )}
    </View>
  );
}
