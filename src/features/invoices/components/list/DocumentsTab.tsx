import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { WaitingFileBanners } from './WaitingFileBanners';
import { invoicesQuery } from '../../queries';
import { InvoiceRow } from '../InvoiceRow';

export function DocumentsTab({ onShowPending }: { onShowPending: () => void }): ReactNode {
  const { t } = useTranslation('invoices');
  return (
    <QueryList
      query={usePaginatedQuery(invoicesQuery)}
      layout="grouped"
      header={
        <>
          <SyncBanner />
          <WaitingFileBanners />
        </>
      }
      renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
      emptyState={
        <EmptyState
          icon="receipt"
          title={t('list.noDocuments.title')}
          message={t('list.noDocuments.message')}
        >
          <ActionButton label={t('list.noDocuments.action')} onPress={onShowPending} />
        </EmptyState>
      }
    />
  );
}
