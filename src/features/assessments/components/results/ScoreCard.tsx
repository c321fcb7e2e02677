import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatRelativeDate } from '@/utils/dateFormatting';
import { joinDetails } from '@/utils/text';

import { ScoreChart } from './ScoreChart';
import type { AssessmentScore, Scale } from '../../queries';
import { findBand } from '../../scaleRules';

type ScoreCardProps = {
  scale: Scale;
  result: AssessmentScore;
  previousScore: number | null;
  chartResults: AssessmentScore[];
};

/** A higher score means more symptoms, in every scale. */
function ScoreChangeChip({ change }: { change: number }): ReactNode {
  const { t } = useTranslation('assessments');
  if (change === 0) {
    return <Chip tone="neutral" icon="remove" label={t('score.unchanged')} />;
  }
  return change < 0 ? (
    <Chip tone="success" icon="trending-down" label={t('score.decrease', { count: -change })} />
  ) : (
    <Chip tone="warning" icon="trending-up" label={t('score.increase', { count: change })} />
  );
}

export function ScoreCard({ scale, result, previousScore, chartResults }: ScoreCardProps): ReactNode {
  const { t } = useTranslation('assessments');
  const { currentDate, toLocal } = useAccountCalendar();
  return (
    <Card label={joinDetails(scale.short_name, scale.topic)} gap="xs">
      <Row accessible wraps gap="xs" justify="space-between">
        <Row gap="sm" align="baseline" style={styles.scoreLine}>
          <Typography variant="title" style={styles.score}>
            {result.score}
          </Typography>
          <Typography color="textSecondary">
            {joinDetails(t('score.ofMaximum', { max: scale.max_score }), findBand(scale, result.band)?.name)}
          </Typography>
        </Row>
        {previousScore !== null && <ScoreChangeChip change={result.score - previousScore} />}
      </Row>
      <Typography variant="secondary">
        {joinDetails(
          formatRelativeDate(toLocal(result.taken_at).date, currentDate),
          previousScore !== null && t('score.previous', { score: previousScore }),
        )}
      </Typography>
      <ScoreChart scale={scale} results={chartResults} highlightedId={result.id} />
    </Card>
  );
}

const styles = StyleSheet.create({ scoreLine: { flexShrink: 1 }, score: { flexShrink: 0 } });
