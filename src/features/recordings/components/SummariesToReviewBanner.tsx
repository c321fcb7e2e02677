import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useOpenRoute } from '@/routes/useOpenRoute';

import { getItemRoute, type RecordingListItem, useRecordingList } from '../recordingList';

/** Announces the recordings that wait for the user: unsent audio, and drafts to review. */
export function SummariesToReviewBanner(): ReactNode {
  const { t } = useTranslation('recordings');
  const openRoute = useOpenRoute();
  const { items } = useRecordingList();
  const unsentItems = items.filter(({ state }) => state === 'unconfirmed' || state === 'upload_failed');
  const draftItems = items.filter(({ state }) => state === 'ready' || state === 'summary_failed');

  function openItems([firstItem, secondItem]: RecordingListItem[]): void {
    openRoute(
      firstItem && !secondItem ? getItemRoute(firstItem) : { name: 'PendingRecordings', params: undefined },
    );
  }

  return (
    <>
      {unsentItems.length > 0 && (
        <Banner
          tone="warning"
          icon="mic-outline"
          message={t('banner.unsent', { count: unsentItems.length })}
          onPress={() => openItems(unsentItems)}
        />
      )}
      {draftItems.length > 0 && (
        <Banner
          tone="info"
          icon="sparkles-outline"
          message={t('banner.drafts', { count: draftItems.length })}
          onPress={() => openItems(draftItems)}
        />
      )}
    </>
  );
}
