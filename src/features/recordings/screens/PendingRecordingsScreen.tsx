import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ScreenProps } from '@/routes';
import { useOpenRoute } from '@/routes/useOpenRoute';
import { useServerQuery } from '@/sync/useServerQuery';

import { RecordingStateChip } from '../components/RecordingStateChip';
import { RecordingSubject } from '../components/RecordingSubject';
import { recordingOverviewQuery } from '../queries';
import { getItemRoute, isDiscarded, type RecordingListItem, useRecordingList } from '../recordingList';

export function PendingRecordingsScreen({ navigation }: ScreenProps<'PendingRecordings'>): ReactNode {
  const { t } = useTranslation('recordings');
  const openRoute = useOpenRoute();
  const overviewQuery = useServerQuery(recordingOverviewQuery);
  const items = useRecordingList().items.filter((item) => !isDiscarded(item));

  function renderRow(item: RecordingListItem): ReactElement {
    return (
      <Card onPress={() => openRoute(getItemRoute(item))}>
        <RecordingSubject
          patientId={item.patientId}
          sessionStart={item.sessionStart}
          durationMs={item.durationMs}
        >
          <RecordingStateChip state={item.state} />
        </RecordingSubject>
      </Card>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('pending.title')} exit="back" />
      <QueryList
        query={{ ...overviewQuery, data: items }}
        layout="cards"
        header={<SyncBanner />}
        renderRow={renderRow}
        emptyState={
          <EmptyState icon="checkmark" title={t('pending.emptyTitle')} message={t('pending.emptyMessage')}>
            <ActionButton label={t('pending.backToAgenda')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
