import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { readFile, type Schemas } from '@/api/client';
import { type ServerAction, useServerAction } from '@/components/data/useServerAction';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useServices } from '@/services/Services';
import { playCommitHaptic } from '@/utils/haptics';

import { INVOICE_RESOURCES, type ReceiptFile } from './queries';

export type ReceiptFileActions = Record<'share' | 'email' | 'confirmImport', ServerAction<[]>>;

export function useReceiptFileActions(file: ReceiptFile): ReceiptFileActions {
  const { t } = useTranslation('invoices');
  const { askConfirmation, selectOption } = useDialogs();
  const { sharing } = useServices();
  const showToast = useToast();
  const params = { path: { id: file.id } };

  async function confirmExport(): Promise<boolean> {
    return (
      file.exported_at === null ||
      askConfirmation({
        title: t('file.again.question'),
        message: t('file.again.message'),
        confirmLabel: t('file.again.confirm'),
      })
    );
  }

  function selectRecipient(): Promise<Schemas['ReceiptFileRecipient'] | undefined> {
    const options = file.recipients.map((recipient) => ({
      value: recipient,
      label: t(`file.recipients.${recipient.role}`),
      description: recipient.address,
    }));
    return selectOption({ title: t('file.emailTo'), options });
  }

  const share = useServerAction(
    async (api) => {
      if (await confirmExport()) {
        const call = api.POST('/receipt-files/{id}/export', { params, parseAs: 'arrayBuffer' });
        await sharing.shareFile(await readFile(call, file.filename));
      }
    },
    ['receipt-files'],
  );

  const email = useServerAction(
    async (api) => {
      const recipient = (await confirmExport()) && (await selectRecipient());
      if (recipient) {
        const body = { email_id: randomUUID(), role: recipient.role };
        await api.POST('/receipt-files/{id}/email', { params, body });
        showToast({ message: t('file.emailed', { address: recipient.address }) });
      }
    },
    ['receipt-files'],
  );

  const confirmImport = useServerAction(async (api) => {
    const count = file.receipts.filter((receipt) => receipt.state === 'queued').length;
    const isConfirmed = await askConfirmation({
      title: t('file.confirm.question', { count }),
      message: t('file.confirm.message'),
      confirmLabel: t('file.confirm.yes'),
      cancelLabel: t('file.confirm.no'),
    });
    if (isConfirmed) {
      await api.POST('/receipt-files/{id}/confirm-import', { params });
      playCommitHaptic();
    }
  }, INVOICE_RESOURCES);

  return { share, email, confirmImport };
}
