import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { Avatar, IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { formatAmount } from '@/utils/money';

import { PackageProgress } from './PackageProgress';
import { isPackageOpen } from '../packages';
import type { Package } from '../queries';

type PackageCardProps = {
  sessionPackage: Package;
  /** Left out in the patient's own record. */
  patientName?: string;
  onPress?: () => void;
};

export function PackageCard({ sessionPackage, patientName, onPress }: PackageCardProps): ReactNode {
  const { t } = useTranslation('finances');
  return (
    <Card gap="md" onPress={onPress}>
      <Row gap="md">
        {patientName ? <Avatar name={patientName} /> : <IconAvatar icon="albums-outline" tone="info" />}
        <Column isFlexible>
          <Typography variant="rowTitle">{patientName ?? t('categories.package')}</Typography>
          <Typography variant="secondary">
            {t('packages.terms', {
              amount: formatAmount(sessionPackage.total_amount),
              count: sessionPackage.installment_count,
            })}
          </Typography>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Row>
      <PackageProgress sessionPackage={sessionPackage}>
        <PendingSyncChip rowId={sessionPackage.id}>
          {!isPackageOpen(sessionPackage) && (
            <Chip
              tone="neutral"
              icon="checkmark-done"
              label={t(sessionPackage.closed_date ? 'packages.closed' : 'packages.usedUp')}
            />
          )}
        </PendingSyncChip>
      </PackageProgress>
    </Card>
  );
}
