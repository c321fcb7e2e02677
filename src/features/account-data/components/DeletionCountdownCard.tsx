import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { countDaysBetween } from '@/utils/plainDates';

import { useDeadlineFormatter } from '../useDeadlineFormatter';

const GRACE_DAY_COUNT = 14;

export function DeletionCountdownCard({ purgeAt }: { purgeAt: string }): ReactNode {
  const { t } = useTranslation('accountData');
  const { currentDate, toLocal } = useAccountCalendar();
  const formatDeadline = useDeadlineFormatter();
  const remainingDayCount = Math.max(countDaysBetween(currentDate, toLocal(purgeAt).date), 0);
  return (
    <Card label={t('deletion.scheduled')} isHighlighted>
      <SplitTitle text={t('deletion.remaining', { count: remainingDayCount })} />
      <SegmentedProgressBar label={t('deletion.timeLeft')} progress={remainingDayCount / GRACE_DAY_COUNT} />
      <Typography color="textSecondary">
        {t('deletion.scheduledText', { deadline: formatDeadline(purgeAt) })}
      </Typography>
    </Card>
  );
}
