import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';

import type { CalendarStatus } from '../queries';

const CHIP_STYLES = {
  current: { icon: 'checkmark-circle', tone: 'success' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  delayed: { icon: 'time-outline', tone: 'warning' },
  paused: { icon: 'pause-circle-outline', tone: 'neutral' },
} as const;

type ConnectionCardProps = { calendar: CalendarStatus; isPaused: boolean };

function getSyncState({ calendar, isPaused }: ConnectionCardProps): keyof typeof CHIP_STYLES {
  if (isPaused) {
    return 'paused';
  }
  if (calendar.is_syncing) {
    return 'syncing';
  }
  return calendar.problem ? 'delayed' : 'current';
}

export function ConnectionCard({ calendar, isPaused }: ConnectionCardProps): ReactNode {
  const { t } = useTranslation('calendarSync');
  const { formatInstant } = useAccountCalendar();
  const syncState = getSyncState({ calendar, isPaused });
  return (
    <Card gap="md">
      <Row gap="md">
        <IconAvatar icon="calendar" tone="info" size={54} />
        <Column isFlexible gap="xs" align="flex-start">
          <Typography variant="heading">{t('card.title')}</Typography>
          <Chip {...CHIP_STYLES[syncState]} label={t(`card.states.${syncState}`)} />
        </Column>
      </Row>
      <DottedSeparator />
      <DetailList
        details={[
          {
            label: t('card.lastSync'),
            value: calendar.last_synced_at ? formatInstant(calendar.last_synced_at) : t('card.neverSynced'),
          },
          { label: t('card.futureEvents'), value: String(calendar.future_event_count) },
        ]}
      />
    </Card>
  );
}
