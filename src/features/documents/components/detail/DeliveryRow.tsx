import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { PatientLink } from '@/features/patient-links/queries';
import { useLinkDescription } from '@/features/patient-links/useLinkDescription';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';

import type { PatientDocument } from '../../queries';

type DeliveryRowProps = { document: PatientDocument; link: PatientLink };

/** The link to the signature page or, once the document is signed, to its PDF. */
export function DeliveryRow({ document: { state, email }, link }: DeliveryRowProps): ReactNode {
  const { t } = useTranslation('documents');
  const { label, icon, tone, detail } = useLinkDescription(link);
  // Any other tone is a problem, which `label` names.
  const title = tone === 'info' ? t(state === 'signed' ? 'delivery.copy' : 'delivery.signature') : label;
  const expiryDate = formatDate(useAccountCalendar().toLocal(link.expires_at).date, 'dayMonth');
  // Signing issues the PDF's link by itself, so without a message it was not necessarily shared.
  const isDownloadOnly = state === 'signed' && link.message === null;
  return (
    <ListRow
      title={title}
      leading={<IconAvatar icon={state === 'signed' ? 'paper-plane-outline' : icon} tone={tone} />}
      subtitle={
        <>
          <Typography variant="secondary">
            {isDownloadOnly ? t('delivery.availableUntil', { date: expiryDate }) : detail}
          </Typography>
          {email && link.state === 'open' && (
            <Typography variant="secondary" color={email.state === 'failed' ? 'danger' : undefined}>
              {t(`delivery.email.${email.state}`, { address: email.recipient })}
            </Typography>
          )}
        </>
      }
    />
  );
}
