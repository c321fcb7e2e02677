import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatCpf } from '@/utils/cpf';
import { formatDate } from '@/utils/dateFormatting';
import { formatAmount } from '@/utils/money';

import { InvoiceErrorCard } from '../components/detail/InvoiceErrorCard';
import { InvoiceFooter } from '../components/detail/InvoiceFooter';
import { NfseActions } from '../components/detail/NfseActions';
import { OutcomeActions } from '../components/detail/OutcomeActions';
import { InvoiceStateChip } from '../components/InvoiceStateChip';
import { type Invoice, invoiceQuery } from '../queries';

function SummaryCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices');
  const isOwnPayer = invoice.patient_name === invoice.payer_name;
  const reason = invoice.state === 'issued' ? '' : invoice.cancellation_reason;
  return (
    <Card>
      <Row wraps gap="sm" justify="space-between">
        <Typography variant="title">{formatAmount(invoice.amount)}</Typography>
        <InvoiceStateChip invoice={invoice} />
      </Row>
      <DottedSeparator />
      <DetailList
        details={[
          { label: t('detail.payer'), value: invoice.payer_name || t('noPayer') },
          { label: t('detail.payerCpf'), value: formatCpf(invoice.payer_cpf) },
          { label: t('detail.patient'), value: isOwnPayer ? null : invoice.patient_name },
          { label: t('detail.patientCpf'), value: isOwnPayer ? null : formatCpf(invoice.patient_cpf) },
          {
            label: t('detail.paymentDate', { count: Math.max(invoice.payments.length, 1) }),
            value: formatDate(invoice.date, 'long'),
          },
          { label: t('detail.cancellationReason'), value: reason && t(`cancel.reasons.${reason}`) },
          { label: t('cancel.note'), value: reason && invoice.cancellation_note },
        ]}
      />
    </Card>
  );
}

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactNode {
  const { t } = useTranslation('invoices');
  const query = useServerQuery(invoiceQuery, route.params.invoiceId);
  const invoice = query.data;
  if (!invoice) {
    return <FallbackScreen query={query} />;
  }

  const { kind, state, number } = invoice;
  const isSending = kind === 'nfse' && (state === 'queued' || state === 'cancelling');
  return (
    <Screen>
      <ScreenHeader
        title={number ? t('detail.numberedTitle', { number }) : t(`detail.titles.${kind}`)}
        exit="back"
      />
      <ScreenContent onRefresh={query.refetch}>
        <SyncBanner />
        {isSending && invoice.error_reason === '' && (
          <Banner tone="info" icon="time-outline" message={t('detail.sending')} />
        )}
        <SummaryCard invoice={invoice} />
        <InvoiceErrorCard invoice={invoice} />
        {invoice.access_key !== '' && (
          <>
            <NfseActions invoice={invoice} />
            <Card label={t('detail.accessKey')}>
              <Typography selectable>{invoice.access_key}</Typography>
            </Card>
          </>
        )}
        <Card label={t('detail.description')}>
          <Typography selectable>{invoice.description}</Typography>
        </Card>
        <OutcomeActions invoice={invoice} />
      </ScreenContent>
      <InvoiceFooter invoice={invoice} />
    </Screen>
  );
}
