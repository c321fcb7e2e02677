import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoRow } from '@/components/ui/InfoRow';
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
        <InfoRow
          key={name}
          icon={icon}
          title={t(`rules.${name}.title`)}
          text={t(`rules.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
}
