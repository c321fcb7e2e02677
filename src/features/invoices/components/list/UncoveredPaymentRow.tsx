import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/client';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { formatAmount } from '@/features/finances/entryTexts';
import { usePatient } from '@/features/patients/queries';
import { SPACING } from '@/theme';
import { joinDetails } from '@/utils/text';

import type { InvoiceKind } from '../../queries';
import { useShortDateFormatter } from '../../useShortDateFormatter';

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
  const formatShortDate = useShortDateFormatter();
  const patient = usePatient(payment.patient ?? undefined).data;
  const sessionsText = payment.session_count > 0 && t('list.sessionCount', { count: payment.session_count });
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Row gap="md" style={styles.row}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'text' : 'textSecondary'}
        />
        <Column isFlexible>
          <Row gap="md" align="flex-start" justify="space-between">
            <Typography variant="rowTitle">
              {payment.patient ? patient?.name : t('list.otherIncome')}
            </Typography>
            <Typography variant="rowTitle" style={styles.amount}>
              {formatAmount(payment.amount)}
            </Typography>
          </Row>
          <Row wraps justify="space-between" style={styles.details}>
            <Typography variant="secondary">
              {joinDetails(formatShortDate(payment.date), sessionsText)}
            </Typography>
            <Typography variant="secondary" color="warning">
              {t(`list.missing.${getMissingKind(payment)}`)}
            </Typography>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  amount: { flexShrink: 0 },
  details: { columnGap: SPACING.sm },
});
