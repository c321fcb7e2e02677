import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useServerQuery } from '@/sync/useServerQuery';

import { waitingReceiptFilesQuery } from '../../queries';

export function WaitingFileBanners(): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  return useServerQuery(waitingReceiptFilesQuery).data?.map((file) => (
    <Banner
      key={file.id}
      tone="warning"
      icon="hourglass-outline"
      message={t('list.waitingFile', { count: file.receipt_count, year: file.year })}
      onPress={() => navigation.navigate('ReceiptFile', { fileId: file.id })}
    />
  ));
}
