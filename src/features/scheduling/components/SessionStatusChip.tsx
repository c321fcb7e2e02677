import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

import type { Session } from '../queries';
import { getDisplayStatus, STATUS_APPEARANCES } from '../sessionStatus';

export function SessionStatusChip({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('scheduling');
  const status = getDisplayStatus(session);
  return <Chip label={t(`statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
