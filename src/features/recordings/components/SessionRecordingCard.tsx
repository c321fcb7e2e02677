import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Session } from '@/features/scheduling/queries';
import { useOpenRoute } from '@/routes/useOpenRoute';

import { getItemRoute, STATE_APPEARANCES, useSessionRecordings } from '../recordingList';

export function SessionRecordingCard({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('recordings');
  const openRoute = useOpenRoute();
  const items = useSessionRecordings(session.id);
  return (
    items.length > 0 && (
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={t(`states.${item.state}`)}
            subtitle={t(`hints.${item.state}`)}
            leading={<IconAvatar {...STATE_APPEARANCES[item.state]} />}
            onPress={() => openRoute(getItemRoute(item))}
          />
        ))}
      </RowGroup>
    )
  );
}
