import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';

import type { PatientDocument } from '../../queries';

/** Who answered, when, from where, and to which text. */
export function EvidenceCard({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation('documents');
  const { toLocal } = useAccountCalendar();
  const answeredAt = document.signed_at ?? document.declined_at;
  if (!answeredAt) {
    return null;
  }
  const { date, time } = toLocal(answeredAt);
  const isSigned = document.state === 'signed';
  const signedKind = document.template === 'contract' ? 'signature' : 'proofOfDelivery';
  const kind = isSigned ? signedKind : 'refusal';
  const recordingAnswer = t(
    document.is_recording_authorized ? 'evidence.authorized' : 'evidence.notAuthorized',
  );
  return (
    <Card label={t(`evidence.${kind}`)}>
      <DetailList
        details={[
          { label: t(isSigned ? 'evidence.signedBy' : 'evidence.declinedBy'), value: document.signer_name },
          { label: t('evidence.time'), value: `${formatDate(date, 'numeric')}, ${time}` },
          { label: t('evidence.ipAddress'), value: document.signer_ip },
          {
            label: t('evidence.recording'),
            value: isSigned && document.has_recording_clause ? recordingAnswer : null,
          },
        ]}
      />
      <DottedSeparator />
      <Column gap="xs">
        <Typography variant="secondary">{t('evidence.hash')}</Typography>
        <Typography variant="control" selectable>
          {document.content_sha256}
        </Typography>
      </Column>
      {kind === 'proofOfDelivery' && <Typography variant="secondary">{t('evidence.outsidePdf')}</Typography>}
    </Card>
  );
}
