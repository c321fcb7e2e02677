import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/features/finances/components/AmountRow';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatShortDate } from '@/utils/dateFormatting';
import { convertToCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { InvoiceStateChip } from './InvoiceStateChip';
import type { InvoiceSummary } from '../queries';

export function InvoiceRow({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();
  const name = invoice.number ? t('numbered', { number: invoice.number }) : t(`shortKinds.${invoice.kind}`);
  return (
    <AmountRow
      title={invoice.payer_name || t('noPayer')}
      subtitle={joinDetails(name, formatShortDate(invoice.date, currentDate))}
      cents={convertToCents(invoice.amount)}
      chip={<InvoiceStateChip invoice={invoice} />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
