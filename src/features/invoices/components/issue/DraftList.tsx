import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/client';
import { AmountLine } from '@/components/ui/AmountLine';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { SPACING } from '@/theme';
import { formatShortDate } from '@/utils/dateFormatting';
import { formatAmount, formatCents, sumCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

const MAX_VISIBLE_COUNT = 40;

type Draft = Schemas['InvoiceDraft'];

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation('invoices');
  const { currentDate } = useAccountCalendar();
  const hasOtherPayer = draft.patient_name !== '' && draft.patient_name !== draft.payer_name;
  return (
    <Column style={styles.row}>
      <AmountLine title={draft.payer_name || t('noPayer')} amountText={formatAmount(draft.amount)} />
      <Typography variant="secondary">
        {joinDetails(
          draft.payment_count > 1
            ? t('issue.paymentCount', { count: draft.payment_count })
            : formatShortDate(draft.date, currentDate),
          hasOtherPayer && t('issue.forPatient', { name: draft.patient_name }),
        )}
      </Typography>
    </Column>
  );
}

export function DraftList({ label, drafts }: { label: string; drafts: Draft[] }): ReactNode {
  const { t } = useTranslation('invoices');
  const hiddenDrafts = drafts.slice(MAX_VISIBLE_COUNT);
  return (
    <RowGroup label={label}>
      {drafts.slice(0, MAX_VISIBLE_COUNT).map((draft, index) => (
        <DraftRow key={index} draft={draft} />
      ))}
      {hiddenDrafts.length > 0 && (
        <Column style={styles.row}>
          <AmountLine
            title={t('issue.more', { count: hiddenDrafts.length })}
            amountText={formatCents(sumCents(hiddenDrafts))}
          />
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
