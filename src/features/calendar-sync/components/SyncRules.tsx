import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

const RULES = [
  { name: 'privacy', icon: 'eye-off-outline' },
  { name: 'moving', icon: 'swap-vertical' },
  { name: 'deleting', icon: 'trash-outline' },
] as const;

export function SyncRules(): ReactNode {
  const { t } = useTranslation('calendarSync');
  return (
    <RowGroup label={t('rules.title')}>
      {RULES.map(({ name, icon }) => (
        <ListRow
          key={name}
          title={t(`rules.${name}.title`)}
          subtitle={t(`rules.${name}.description`)}
          leading={<IconAvatar icon={icon} />}
        />
      ))}
    </RowGroup>
  );
}
