import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleButton } from '@/components/ui/CircleButton';
import { Row } from '@/components/ui/Stack';

import type { Invoice } from '../../queries';
import { useNfseFiles } from '../../useNfseFiles';

/** The secondary actions of an NFS-e that has been issued. */
export function NfseActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { shareXml, printPdf } = useNfseFiles(invoice);
  return (
    <Row wraps gap="sm" align="flex-start">
      <CircleButton
        showsLabel
        icon="code-slash-outline"
        label={t('detail.shareXml')}
        isDisabled={shareXml.isRunning}
        onPress={shareXml.run}
      />
      <CircleButton
        showsLabel
        icon="print-outline"
        label={t('detail.print')}
        isDisabled={printPdf.isRunning}
        onPress={printPdf.run}
      />
      {invoice.state === 'issued' && (
        <CircleButton
          showsLabel
          icon="ban-outline"
          label={t('cancel.submit')}
          onPress={() => navigation.navigate('CancelInvoice', { invoiceId: invoice.id })}
        />
      )}
    </Row>
  );
}
