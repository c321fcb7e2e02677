import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { ENTITY_APPEARANCES } from '../entityKinds';

export function CaseAliasCard({ alias }: { alias: string }): ReactNode {
  const { t } = useTranslation('supervision');
  return (
    <RowGroup>
      <ListRow
        title={alias}
        subtitle={t('cases.subtitle')}
        leading={<IconAvatar {...ENTITY_APPEARANCES.cases} />}
      />
    </RowGroup>
  );
}
