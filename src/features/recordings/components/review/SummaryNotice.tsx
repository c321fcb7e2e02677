import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerAction } from '@/components/data/useServerAction';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';

import type { Recording } from '../../queries';

/** Says where the four fields come from, or why they are empty. */
export function SummaryNotice({ recording: { id, state } }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('recordings');
  const retry = useServerAction(
    (api) => api.POST('/recordings/{id}/summary-retry', { params: { path: { id } } }),
    ['recordings'],
  );

  if (state === 'ready') {
    return <Banner tone="info" icon="sparkles-outline" message={t('review.aiDraft')} />;
  }
  if (state === 'summarizing') {
    return <Banner tone="info" icon="hourglass-outline" message={t('review.summarizing')} />;
  }
  return (
    <>
      <Banner tone="warning" message={t('review.summaryFailed')} />
      <ActionButton
        variant="secondary"
        icon="sparkles-outline"
        label={t('review.retrySummary')}
        isBusy={retry.isRunning}
        onPress={retry.run}
      />
    </>
  );
}
