import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readBody } from '@/api/client';
import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { useServerAction } from '@/components/data/useServerAction';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { SectionLabel } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import type { KindSelection } from '@/routes/invoices';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { UncoveredPaymentRow } from './UncoveredPaymentRow';
import { WaitingFileBanners } from './WaitingFileBanners';
import { uncoveredPaymentsQuery } from '../../queries';
import { useDefaultKind } from '../../useDefaultKind';

const FILTERS: KindSelection[] = ['all', 'health_receipt', 'nfse'];

export function PendingTab(): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const defaultFilter = useDefaultKind();
  const [chosenFilter, setChosenFilter] = useState<KindSelection>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const filter = chosenFilter ?? defaultFilter ?? 'all';
  const kind = filter === 'all' ? undefined : filter;
  const isEnabled = defaultFilter !== undefined;
  const query = usePaginatedQuery(uncoveredPaymentsQuery, { kind }, { isEnabled });
  const hasRows = Boolean(query.data?.length);

  // The server supplies the ids, since only some pages of the list may be loaded.
  const selectAll = useServerAction(async (api) => {
    const body = await readBody(api.GET('/uncovered-payments/ids', { params: { query: { kind } } }));
    setSelectedIds(body.payment_ids);
  });

  function changeFilter(newFilter: KindSelection): void {
    setChosenFilter(newFilter);
    setSelectedIds([]);
  }

  function togglePayment(paymentId: string): void {
    setSelectedIds((ids) =>
      ids.includes(paymentId) ? ids.filter((id) => id !== paymentId) : [...ids, paymentId],
    );
  }

  const header = (
    <>
      <SyncBanner />
      <WaitingFileBanners />
      <SegmentedControl
        label={t('list.filter')}
        options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
        value={filter}
        onChange={changeFilter}
      />
      {hasRows && (
        <Row gap="sm" justify="space-between">
          <SectionLabel text={t('list.received')} />
          {selectedIds.length > 0 ? (
            <Pill role="button" label={t('list.clearSelection')} onPress={() => setSelectedIds([])} />
          ) : (
            <Pill role="button" icon="checkmark-done" label={t('list.selectAll')} onPress={selectAll.run} />
          )}
        </Row>
      )}
    </>
  );

  return (
    <>
      <QueryList
        query={query}
        layout="grouped"
        header={header}
        renderRow={(payment) => (
          <UncoveredPaymentRow
            payment={payment}
            isSelected={selectedIds.includes(payment.id)}
            onToggle={() => togglePayment(payment.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('list.nothingPending.title')}
            message={t(`list.nothingPending.${filter}`)}
          >
            <ActionButton
              variant="secondary"
              label={t('list.nothingPending.action')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Finances' }, { pop: true })}
            />
          </EmptyState>
        }
      />
      {hasRows && (
        <ScreenFooter>
          <ActionButton
            label={t('list.continue', { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            isBusy={selectAll.isRunning}
            onPress={() => navigation.navigate('IssueDocuments', { paymentIds: selectedIds, kind: filter })}
          />
        </ScreenFooter>
      )}
    </>
  );
}
