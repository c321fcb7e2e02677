import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

import { useRecordingGroup } from '../useRecordingGroup';

export function UnsentRecordingsBanner(): ReactNode {
  const { t } = useTranslation('recordings');
  const { count, openRecordings } = useRecordingGroup('unsent');
  return (
    count > 0 && (
      <Banner
        tone="warning"
        icon="mic-outline"
        message={t('banner.unsent', { count })}
        onPress={openRecordings}
      />
    )
  );
}
