import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useOverlay } from '@/components/overlays/OverlayProvider';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';
import { getFirstName } from '@/utils/text';

import type { PatientDocument } from '../../queries';

type AnswerRowProps = { document: PatientDocument; answeredAt: string };

/** Who answered and when. Pressing it opens the evidence. */
export function AnswerRow({ document, answeredAt }: AnswerRowProps): ReactNode {
  const { t } = useTranslation('documents');
  const openOverlay = useOverlay();
  const { date, time } = useAccountCalendar().toLocal(answeredAt);
  const timeText = `${formatDate(date, 'numeric')}, ${time}`;
  const isSigned = document.state === 'signed';
  const signedKind = document.template === 'contract' ? 'signature' : 'proofOfDelivery';
  const kind = isSigned ? signedKind : 'refusal';

  function openEvidence(): void {
    void openOverlay((close) => (
      <BottomSheet title={t(`evidence.${kind}`)} onDismiss={close}>
        <Card>
          <DetailList
            details={[
              { label: t('evidence.typedName'), value: document.signer_name },
              { label: t('evidence.time'), value: timeText },
              { label: t('evidence.ipAddress'), value: document.signer_ip },
            ]}
          />
        </Card>
        <Card label={t('evidence.hash')}>
          <Typography variant="control" selectable>
            {document.content_sha256}
          </Typography>
          <Typography variant="secondary">{t('evidence.hashHint')}</Typography>
        </Card>
        {kind === 'proofOfDelivery' && (
          <Typography variant="secondary" isCentered>
            {t('evidence.outsidePdf')}
          </Typography>
        )}
      </BottomSheet>
    ));
  }

  return (
    <ListRow
      title={t(`answers.${kind}`, { name: getFirstName(document.signer_name) })}
      subtitle={timeText}
      leading={<IconAvatar icon={isSigned ? 'checkmark' : 'close'} tone={isSigned ? 'success' : 'danger'} />}
      onPress={openEvidence}
    />
  );
}
