import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconAvatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Patient } from '@/features/patients/queries';
import { useOpenRoute } from '@/routes/useOpenRoute';
import { type AccountCalendar, useAccountCalendar } from '@/sync/useAccount';
import { usePaginatedQuery } from '@/sync/useServerQuery';
import { formatRelativeDate } from '@/utils/dateFormatting';
import type { PlainDate } from '@/utils/plainDates';
import { joinDetails } from '@/utils/text';

import { describeHistoryEvent } from '../historyEvents';
import { type HistoryEvent, historyQuery } from '../queries';

type HistoryDay = { id: PlainDate; events: HistoryEvent[] };

function groupByDay(events: HistoryEvent[], toLocal: AccountCalendar['toLocal']): HistoryDay[] {
  const eventsByDate = new Map<PlainDate, HistoryEvent[]>();
  for (const event of events) {
    const { date } = toLocal(event.occurred_at);
    eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), event]);
  }
  return Array.from(eventsByDate, ([id, dayEvents]) => ({ id, events: dayEvents }));
}

function HistoryRow({ event, patientId }: { event: HistoryEvent; patientId: string }): ReactNode {
  const { t } = useTranslation('records');
  const openRoute = useOpenRoute();
  const { time } = useAccountCalendar().toLocal(event.occurred_at);
  const { icon, tone, detail, route } = describeHistoryEvent(event, patientId);
  const hasTime = event.event_kind !== 'payment';
  return (
    <ListRow
      title={t(`history.kinds.${event.event_kind}`)}
      subtitle={joinDetails(hasTime && time, detail)}
      leading={<IconAvatar icon={icon} tone={tone} />}
      onPress={route && (() => openRoute(route))}
    />
  );
}

export function HistoryTab({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { currentDate, toLocal } = useAccountCalendar();
  const query = usePaginatedQuery(historyQuery, patient.id);

  return (
    <QueryList
      query={{ ...query, data: query.data && groupByDay(query.data, toLocal) }}
      layout="cards"
      renderRow={(day) => (
        <RowGroup label={formatRelativeDate(day.id, currentDate)}>
          {day.events.map((event) => (
            <HistoryRow key={event.id} event={event} patientId={patient.id} />
          ))}
        </RowGroup>
      )}
      emptyState={
        <EmptyState icon="time-outline" title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
          {!patient.archived && (
            <ActionButton
              label={t('history.book')}
              onPress={() => navigation.navigate('NewSession', { patientId: patient.id })}
            />
          )}
        </EmptyState>
      }
    />
  );
}
