import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/client';
import { AmountLine } from '@/components/ui/AmountLine';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { describeEntryCount } from '@/features/finances/entryTexts';
import { usePatient } from '@/features/patients/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { SPACING } from '@/theme';
import { formatShortDate } from '@/utils/dateFormatting';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import type { InvoiceKind } from '../../queries';

type UncoveredPayment = Schemas['UncoveredPayment'];

type UncoveredPaymentRowProps = { payment: UncoveredPayment; isSelected: boolean; onToggle: () => void };

function getMissingKind(payment: UncoveredPayment): InvoiceKind | 'both' {
  if (payment.has_health_receipt || payment.patient === null) {
    return 'nfse';
  }
  return payment.has_nfse ? 'health_receipt' : 'both';
}

export function UncoveredPaymentRow({ payment, isSelected, onToggle }: UncoveredPaymentRowProps): ReactNode {
  const { t } = useTranslation('invoices');
  const { currentDate } = useAccountCalendar();
  const patient = usePatient(payment.patient ?? undefined).data;
  return (
    <CheckboxRow isSelected={isSelected} onToggle={onToggle}>
      <AmountLine
        title={payment.patient ? (patient?.name ?? '') : t('list.otherIncome')}
        amountText={formatAmount(payment.amount)}
      />
      <Row wraps justify="space-between" style={styles.details}>
        <Typography variant="secondary">
          {joinDetails(formatShortDate(payment.date, currentDate), describeEntryCount(payment))}
        </Typography>
        <Typography variant="secondary" color="warning">
          {t(`list.missing.${getMissingKind(payment)}`)}
        </Typography>
      </Row>
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({ details: { columnGap: SPACING.sm } });
