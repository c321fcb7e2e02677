import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/data/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { DeletionBanner } from '@/features/account-data/components/DeletionBanner';
import { SetupChecklist } from '@/features/account-data/components/SetupChecklist';
import { ReconnectBanner } from '@/features/calendar-sync/components/ReconnectBanner';
import { SummariesToReviewBanner } from '@/features/recordings/components/SummariesToReviewBanner';
import { unresolvedSessionsQuery } from '@/features/scheduling/queries';
import { useServerQuery } from '@/sync/useServerQuery';

/** What needs the user's attention on any date. Each notice renders nothing when it does not apply. */
export function AgendaNotices(): ReactNode {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const unresolvedCount = useServerQuery(unresolvedSessionsQuery).data?.total_count ?? 0;
  return (
    <>
      <SyncBanner />
      <DeletionBanner />
      <ReconnectBanner />
      <SetupChecklist />
      <SummariesToReviewBanner />
      {unresolvedCount > 0 && (
        <Banner
          tone="warning"
          icon="checkmark-done"
          message={t('unresolved.banner', { count: unresolvedCount })}
          onPress={() => navigation.navigate('UnresolvedSessions')}
        />
      )}
    </>
  );
}
