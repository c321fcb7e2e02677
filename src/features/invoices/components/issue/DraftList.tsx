import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatShortDate } from '@/utils/dateFormatting';
import { formatAmount, formatCents, sumCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

const MAX_VISIBLE_COUNT = 40;

type DraftListProps = { label: string; drafts: Schemas['InvoiceDraft'][] };

export function DraftList({ label, drafts }: DraftListProps): ReactNode {
  const { t } = useTranslation('invoices');
  const { currentDate } = useAccountCalendar();
  const hiddenDrafts = drafts.slice(MAX_VISIBLE_COUNT);
  return (
    <RowGroup label={label}>
      {drafts.slice(0, MAX_VISIBLE_COUNT).map((draft, index) => (
        <ListRow
          key={index}
          title={draft.payer_name || t('noPayer')}
          subtitle={joinDetails(
            draft.payment_count > 1
              ? t('issue.paymentCount', { count: draft.payment_count })
              : formatShortDate(draft.date, currentDate),
            draft.patient_name !== '' &&
              draft.patient_name !== draft.payer_name &&
              t('issue.forPatient', { name: draft.patient_name }),
          )}
          trailing={<Typography variant="rowTitle">{formatAmount(draft.amount)}</Typography>}
        />
      ))}
      {hiddenDrafts.length > 0 && (
        <ListRow
          title={t('issue.more', { count: hiddenDrafts.length })}
          trailing={<Typography variant="rowTitle">{formatCents(sumCents(hiddenDrafts))}</Typography>}
        />
      )}
    </RowGroup>
  );
}
