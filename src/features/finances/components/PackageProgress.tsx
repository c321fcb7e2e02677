import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';

import type { Package } from '../queries';

type PackageProgressProps = {
  sessionPackage: Package;
  /** Goes beside the count. */
  children?: ReactNode;
};

export function PackageProgress({ sessionPackage, children }: PackageProgressProps): ReactNode {
  const { t } = useTranslation('finances');
  const { used_session_count: used, session_count: count } = sessionPackage;
  return (
    <Column gap="sm">
      <View aria-hidden>
        <SegmentedProgressBar label={t('packages.use')} progress={used / count} />
      </View>
      <Row wraps gap="xs" justify="space-between">
        <Typography variant="secondary">{t('packages.usedCount', { used, count })}</Typography>
        {children}
      </Row>
    </Column>
  );
}
