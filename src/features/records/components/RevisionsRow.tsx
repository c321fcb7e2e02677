import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';

import type { RevisionMetadata } from '../textFields';

export function RevisionsRow({ text, onPress }: { text: RevisionMetadata; onPress: () => void }): ReactNode {
  const { t } = useTranslation('records');
  return (
    <ListRow
      title={t('revisions.count', { count: text.revision_number - 1 })}
      leading={<IconAvatar icon="layers-outline" />}
      onPress={onPress}
    />
  );
}
