import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountCalendar } from '@/sync/useAccount';
import { formatShortDate } from '@/utils/dateFormatting';
import { joinDetails } from '@/utils/text';

import { AssessmentRow } from './AssessmentRow';
import type { AssessmentScore, Scale } from '../../queries';
import { BandChip } from '../results/BandChip';

export function ResultRow({ scale, result }: { scale: Scale; result: AssessmentScore }): ReactNode {
  const { t } = useTranslation('assessments');
  const navigation = useNavigation();
  const { currentDate, toLocal } = useAccountCalendar();
  const date = formatShortDate(toLocal(result.taken_at).date, currentDate);
  return (
    <AssessmentRow
      title={t('score.withMaximum', { score: result.score, max: scale.max_score })}
      subtitle={joinDetails(date, t(`sources.${result.source}`))}
      chip={<BandChip scale={scale} bandId={result.band} />}
      onPress={() => navigation.navigate('AssessmentResult', { resultId: result.id })}
    />
  );
}
