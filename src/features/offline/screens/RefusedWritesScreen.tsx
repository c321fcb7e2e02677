import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useOutboxState } from '@/sync/useOutbox';

import { RefusedWriteCard } from '../components/RefusedWriteCard';

export function RefusedWritesScreen({ navigation }: ScreenProps<'RefusedWrites'>): ReactNode {
  const { t } = useTranslation('offline');
  const groups = useOutboxState((state) => state.refusedGroups);
  return (
    <Screen>
      <ScreenHeader title={t('title')} exit="back" />
      <ScreenContent>
        {groups.length === 0 ? (
          <EmptyState icon="checkmark" title={t('empty.title')} message={t('empty.message')}>
            <ActionButton label={t('empty.action')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <Typography color="textSecondary">{t('introduction')}</Typography>
        )}
        {groups.map((group) => (
          <RefusedWriteCard key={group.item.id} {...group} />
        ))}
      </ScreenContent>
    </Screen>
  );
}
