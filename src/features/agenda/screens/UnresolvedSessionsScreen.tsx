import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { usePatientsById } from '@/features/patients/queries';
import { useUnresolvedSessions } from '@/features/scheduling/useUnresolvedSessions';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';

import { useSessionActions } from '../useSessionActions';

export function UnresolvedSessionsScreen({ navigation }: ScreenProps<'UnresolvedSessions'>): ReactNode {
  const { t } = useTranslation('agenda');
  const { formatInstant } = useAccountCalendar();
  const { changeStatus } = useSessionActions();
  const patientsById = usePatientsById();
  const query = useUnresolvedSessions();
  return (
    <Screen>
      <ScreenHeader title={t('unresolved.title')} exit="back" />
      <QueryList
        query={query}
        layout="cards"
        header={<SyncBanner />}
        renderRow={(session) => {
          const patientName = patientsById.get(session.patient)?.name ?? '';
          return (
            <Card gap="xs">
              <ListRow
                title={patientName}
                subtitle={formatInstant(session.start)}
                leading={<Avatar name={patientName} />}
                onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
              />
              <Row wraps gap="sm">
                <Pill
                  role="button"
                  isPrimary
                  icon="checkmark-done"
                  label={t('actions.done')}
                  onPress={() => changeStatus(session, 'done')}
                />
                <Pill
                  role="button"
                  icon="person-remove-outline"
                  label={t('actions.missed')}
                  onPress={() => changeStatus(session, 'missed')}
                />
              </Row>
            </Card>
          );
        }}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('unresolved.emptyTitle')}
            message={t('unresolved.emptyMessage')}
          >
            <ActionButton label={t('unresolved.back')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
