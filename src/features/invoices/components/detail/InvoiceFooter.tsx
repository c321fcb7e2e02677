import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { useServerAction } from '@/components/data/useServerAction';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';

import { type Invoice, INVOICE_RESOURCES } from '../../queries';
import { useNfseFiles } from '../../useNfseFiles';

/** The one main action of a document's state, if it has any. */
export function InvoiceFooter({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation(['invoices', 'common']);
  const navigation = useNavigation();
  const { sharePdf } = useNfseFiles(invoice);

  const retry = useServerAction(async (api) => {
    try {
      await api.POST('/invoices/{id}/retry', { params: { path: { id: invoice.id } } });
    } catch (error) {
      if (!hasErrorCode(error, 'invoice_data_missing')) {
        throw error;
      }
      navigation.navigate('IssueDocuments', { paymentIds: invoice.payments, kind: invoice.kind });
    }
  }, INVOICE_RESOURCES);

  function getButtonProps(): ComponentProps<typeof ActionButton> | undefined {
    const fileId = invoice.receipt_file;
    if (invoice.error_reason !== '' && invoice.state !== 'issued') {
      return {
        icon: 'refresh',
        label: t('common:actions.retry'),
        isBusy: retry.isRunning,
        onPress: retry.run,
      };
    }
    if (invoice.state === 'queued' && fileId !== null) {
      const openFile = (): void => navigation.navigate('ReceiptFile', { fileId }, { pop: true });
      return { icon: 'document-text-outline', label: t('detail.openFile'), onPress: openFile };
    }
    return invoice.access_key === ''
      ? undefined
      : {
          icon: 'share-outline',
          label: t('detail.sharePdf'),
          isBusy: sharePdf.isRunning,
          onPress: sharePdf.run,
        };
  }

  const buttonProps = getButtonProps();
  return (
    buttonProps && (
      <ScreenFooter>
        <ActionButton {...buttonProps} />
      </ScreenFooter>
    )
  );
}
