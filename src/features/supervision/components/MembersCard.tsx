import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';

export function MembersCard({ members }: { members: string[] }): ReactNode {
  const { t } = useTranslation('supervision');
  return (
    <Card label={t('groups.members')}>
      {members.length === 0 && <Typography color="textSecondary">{t('groups.noMembers')}</Typography>}
      {members.map((name, index) => (
        <Row key={index} gap="md">
          <Avatar name={name} size={32} />
          <Typography>{name}</Typography>
        </Row>
      ))}
    </Card>
  );
}
