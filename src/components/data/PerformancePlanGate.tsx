import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/sync/useAccount';

import { ScreenContent } from '../layout/ScreenContent';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';

type PerformancePlanGateProps = {
  /** One sentence on what the locked feature does. */
  description: string;
  children: ReactNode;
};

export function PerformancePlanGate({ description, children }: PerformancePlanGateProps): ReactNode {
  const { t } = useTranslation();
  if (useAccount().plan === 'performance') {
    return children;
  }
  return (
    <ScreenContent>
      <EmptyState icon="lock-closed" title={t('planLock.title')} message={description}>
        <Banner tone="info" icon="globe-outline" message={t('planLock.note')} />
      </EmptyState>
    </ScreenContent>
  );
}
