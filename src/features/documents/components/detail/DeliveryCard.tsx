import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { LinkStatus } from '@/features/patient-links/components/LinkStatus';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';

import type { PatientDocument } from '../../queries';

/** The link to the signature page or, while it is open, the link to the signed copy. */
export function DeliveryCard({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation('documents');
  const { toLocal } = useAccountCalendar();
  const { state, link, email } = document;
  if (!link || (state !== 'sent' && link.state !== 'open')) {
    return null;
  }
  return (
    <Card label={t(state === 'sent' ? 'delivery.signature' : 'delivery.copy')}>
      {state === 'sent' || link.message ? (
        <LinkStatus link={link} />
      ) : (
        <Typography>
          {t('delivery.availableUntil', { date: formatDate(toLocal(link.expires_at).date, 'dayMonth') })}
        </Typography>
      )}
      {email && link.state === 'open' && (
        <Typography variant="secondary" color={email.state === 'failed' ? 'danger' : undefined}>
          {t(`delivery.email.${email.state}`, { address: email.recipient })}
        </Typography>
      )}
    </Card>
  );
}
