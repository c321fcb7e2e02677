import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { IconAvatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';
import { countDaysBetween } from '@/utils/plainDates';

const RENEWAL_NOTICE_DAY_COUNT = 30;

type CertificateCardProps = { details: Schemas['CertificateDetails']; isExpired: boolean };

export function CertificateCard({ details, isExpired }: CertificateCardProps): ReactNode {
  const { t } = useTranslation('certificates');
  const { currentDate, toLocal } = useAccountCalendar();
  const expiryDate = toLocal(details.expires_at).date;
  const remainingDayCount = countDaysBetween(currentDate, expiryDate);
  const tone = isExpired ? 'danger' : 'success';
  return (
    <Card gap="md">
      <Row gap="md">
        <IconAvatar icon="ribbon-outline" tone={tone} size={48} />
        <Column isFlexible gap="xs" align="flex-start">
          <Typography variant="rowTitle">{details.holder_name}</Typography>
          <Chip
            tone={tone}
            icon={isExpired ? 'alert-circle-outline' : 'checkmark'}
            label={t(isExpired ? 'states.expired' : 'states.valid')}
          />
        </Column>
      </Row>
      <DottedSeparator />
      <DetailList
        details={[
          { label: t('details.kind'), value: t('details.kindValue') },
          { label: t('details.issuer'), value: details.issuer_name },
          { label: t('details.expiry'), value: formatDate(expiryDate, 'long') },
        ]}
      />
      {isExpired && <Banner tone="danger" message={t('expiredNotice')} />}
      {!isExpired && remainingDayCount <= RENEWAL_NOTICE_DAY_COUNT && (
        <Banner tone="warning" message={t('renewalNotice', { count: remainingDayCount })} />
      )}
    </Card>
  );
}
