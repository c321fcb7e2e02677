import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { SPACING } from '@/theme';
import { formatShortDate } from '@/utils/dateFormatting';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { InvoiceStateChip } from './InvoiceStateChip';
import type { InvoiceSummary } from '../queries';

export function InvoiceRow({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();
  const name = invoice.number ? t('numbered', { number: invoice.number }) : t(`shortKinds.${invoice.kind}`);
  return (
    <Touchable onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}>
      <Column gap="xs" style={styles.row}>
        <Row gap="md" align="flex-start" justify="space-between">
          <Typography variant="rowTitle">{invoice.payer_name || t('noPayer')}</Typography>
          <Typography variant="rowTitle" style={styles.amount}>
            {formatAmount(invoice.amount)}
          </Typography>
        </Row>
        <Row wraps gap="xs" justify="space-between">
          <Typography variant="secondary">
            {joinDetails(name, formatShortDate(invoice.date, currentDate))}
          </Typography>
          <InvoiceStateChip invoice={invoice} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md }, amount: { flexShrink: 0 } });
