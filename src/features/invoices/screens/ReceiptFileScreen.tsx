import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { type QueryResult, useServerQuery } from '@/sync/useServerQuery';
import { formatDate } from '@/utils/dateFormatting';
import { formatCents, sumCents } from '@/utils/money';
import { getMonthRange, getYear } from '@/utils/plainDates';

import { ImportSteps } from '../components/ImportSteps';
import { InvoiceRow } from '../components/InvoiceRow';
import { type InvoiceSummary, type ReceiptFile, receiptFileQuery } from '../queries';
import { useReceiptFileActions } from '../useReceiptFileActions';

function WaitingTotalCard({ year, receipts }: { year: number; receipts: InvoiceSummary[] }): ReactNode {
  const { t } = useTranslation('invoices');
  const { currentDate } = useAccountCalendar();
  // Receita Saúde accepts a year's receipts until the end of the next February.
  const deadline = getMonthRange(`${year + 1}-02`).endDate;
  return (
    <Card gap="xs" label={t('file.summary', { count: receipts.length, year })}>
      <Typography variant="title">{formatCents(sumCents(receipts))}</Typography>
      {year < getYear(currentDate) && (
        <Typography variant="secondary" color="danger">
          {t(currentDate > deadline ? 'file.deadlinePassed' : 'file.deadline', {
            date: formatDate(deadline, 'long'),
          })}
        </Typography>
      )}
    </Card>
  );
}

function ReceiptFileContent({ file, query }: { file: ReceiptFile; query: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation('invoices');
  const actions = useReceiptFileActions(file);
  const waitingReceipts = file.receipts.filter((receipt) => receipt.state === 'queued');
  const isWaiting = waitingReceipts.length > 0;
  const isExported = file.exported_at !== null;
  const mainAction = isExported ? actions.confirmImport : actions.share;
  const header = (
    <>
      <SyncBanner />
      {isWaiting ? (
        <>
          <WaitingTotalCard year={file.year} receipts={waitingReceipts} />
          <Banner tone="warning" message={t('file.duplicateWarning')} />
          <ImportSteps file={file} actions={actions} />
        </>
      ) : (
        <Banner tone="success" icon="checkmark-circle" message={t('file.closed')} />
      )}
      <SectionLabel text={t('file.receipts')} />
    </>
  );
  return (
    <Screen>
      <ScreenHeader title={t('file.title')} exit="back" />
      <QueryList
        query={{ ...query, data: file.receipts }}
        layout="grouped"
        header={header}
        renderRow={(receipt) => <InvoiceRow invoice={receipt} />}
        emptyState={<Typography color="textSecondary">{t('file.empty')}</Typography>}
      />
      {isWaiting && (
        <ScreenFooter>
          <ActionButton
            icon={isExported ? 'checkmark' : 'share-outline'}
            label={t(isExported ? 'file.confirm.action' : 'file.share')}
            isBusy={mainAction.isRunning}
            onPress={mainAction.run}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function ReceiptFileScreen({ route }: ScreenProps<'ReceiptFile'>): ReactNode {
  const query = useServerQuery(receiptFileQuery, route.params.fileId);
  return query.data ? (
    <ReceiptFileContent file={query.data} query={query} />
  ) : (
    <FallbackScreen query={query} />
  );
}
