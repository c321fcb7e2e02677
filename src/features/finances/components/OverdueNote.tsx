import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import { formatCents } from '@/utils/money';

export function OverdueNote({ cents }: { cents: number }): ReactNode {
  const { t } = useTranslation('finances');
  return cents > 0 ? (
    <Typography variant="secondary" color="danger">
      {t('cards.overdue', { amount: formatCents(cents) })}
    </Typography>
  ) : (
    <Typography variant="secondary">{t('cards.nothingOverdue')}</Typography>
  );
}
