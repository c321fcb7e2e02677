import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/sync/useAccount';

import { useDeadlineFormatter } from '../useDeadlineFormatter';

export function DeletionBanner(): ReactNode {
  const { t } = useTranslation('accountData');
  const navigation = useNavigation();
  const formatDeadline = useDeadlineFormatter();
  const purgeAt = useAccount().purge_at;
  return (
    purgeAt !== null && (
      <Banner
        tone="danger"
        icon="trash-outline"
        message={t('deletion.banner', { deadline: formatDeadline(purgeAt) })}
        onPress={() => navigation.navigate('AccountDeletion')}
      />
    )
  );
}
