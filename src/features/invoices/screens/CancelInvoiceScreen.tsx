import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FormSelect } from '@/components/forms/FormChoices';
import { FormInput } from '@/components/forms/FormInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useSyncClient } from '@/sync/SyncClient';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { INVOICE_RESOURCES, invoiceQuery } from '../queries';

type CancellationValues = Required<Schemas['InvoiceCancellationRequest']>;

const REASONS: CancellationValues['reason'][] = ['issuing_error', 'service_not_provided', 'other'];
const MAX_NOTE_LENGTH = 200;

export function CancelInvoiceScreen({ route }: ScreenProps<'CancelInvoice'>): ReactNode {
  const { t } = useTranslation('invoices');
  const { invoiceId } = route.params;
  const client = useSyncClient();
  const invoice = useServerQuery(invoiceQuery, invoiceId).data;
  const form = useForm<CancellationValues>({ defaultValues: { reason: 'issuing_error', note: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });

  // Cities set a deadline, so a cancellation must not wait in the outbox.
  async function cancelInvoice(body: CancellationValues): Promise<void> {
    await client.api.POST('/invoices/{id}/cancel', { params: { path: { id: invoiceId } }, body });
    client.invalidateResources(INVOICE_RESOURCES);
  }

  return (
    <FormScreen
      form={form}
      title={t('cancel.title')}
      submitLabel={t('cancel.submit')}
      onSubmit={cancelInvoice}
    >
      {invoice && (
        <Typography color="textSecondary">
          {joinDetails(
            t('numbered', { number: invoice.number }),
            invoice.payer_name,
            formatAmount(invoice.amount),
          )}
        </Typography>
      )}
      <Banner tone="warning" message={t('cancel.warning')} />
      <FormSelect
        control={form.control}
        name="reason"
        label={t('cancel.reason')}
        options={REASONS.map((value) => ({ value, label: t(`cancel.reasons.${value}`) }))}
      />
      <FormInput
        control={form.control}
        name="note"
        kind="multiline"
        label={t('cancel.note')}
        hint={t('cancel.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        isOptional={reason !== 'other'}
      />
    </FormScreen>
  );
}
