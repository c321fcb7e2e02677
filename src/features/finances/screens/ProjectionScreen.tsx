import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar, IconAvatar } from '@/components/ui/Avatar';
import { RowGroup, SectionLabel } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { usePatientsById } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatMonth } from '@/utils/dateFormatting';
import { convertToCents, formatAmount } from '@/utils/money';
import type { PlainMonth } from '@/utils/plainDates';
import { joinDetails } from '@/utils/text';

import { AmountRow } from '../components/AmountRow';
import { FigureCard } from '../components/FigureCard';
import { type FinanceSummary, projectedSessionsQuery, summaryQuery } from '../queries';

function ProjectionParts({ summary, month }: { summary: FinanceSummary; month: PlainMonth }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  return (
    <>
      <FigureCard label={formatMonth(month, 'monthYear')} cents={convertToCents(summary.projected_amount)}>
        <Typography variant="secondary">{t('projection.explanation')}</Typography>
      </FigureCard>
      <RowGroup>
        <AmountRow
          leading={<IconAvatar icon="arrow-down" tone="success" />}
          title={t('cards.received')}
          subtitle={t('entryCount', { count: summary.received_entry_count })}
          cents={convertToCents(summary.received_amount)}
          onPress={() => navigation.navigate('MonthFigure', { month, figure: 'received' })}
        />
        <AmountRow
          leading={<IconAvatar icon="time-outline" tone="warning" />}
          title={t('cards.receivable')}
          subtitle={t('receivable.allPending')}
          cents={convertToCents(summary.receivable_amount)}
          onPress={() => navigation.navigate('Receivable', { month })}
        />
      </RowGroup>
      <SectionLabel
        text={joinDetails(t('projection.stillBooked'), formatAmount(summary.open_session_amount))}
      />
    </>
  );
}

export function ProjectionScreen({ navigation, route }: ScreenProps<'Projection'>): ReactNode {
  const { t } = useTranslation('finances');
  const { month } = route.params;
  const { formatInstant } = useAccountCalendar();
  const patientsById = usePatientsById();
  const summary = useServerQuery(summaryQuery, month).data;
  const sessionsQuery = useServerQuery(projectedSessionsQuery, month);
  return (
    <Screen>
      <ScreenHeader title={t('cards.projection')} exit="back" />
      <QueryList
        query={sessionsQuery}
        layout="grouped"
        header={summary && <ProjectionParts summary={summary} month={month} />}
        renderRow={(session) => {
          const name = patientsById.get(session.patient)?.name ?? '';
          return (
            <AmountRow
              leading={<Avatar name={name} size={36} />}
              title={name}
              subtitle={formatInstant(session.start)}
              cents={convertToCents(session.price)}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
            />
          );
        }}
        emptyState={
          <Typography variant="secondary" isCentered>
            {t('projection.noSessions')}
          </Typography>
        }
      />
    </Screen>
  );
}
