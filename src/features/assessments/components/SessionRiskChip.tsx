import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { Session } from '@/features/scheduling/queries';
import { getSessionEnd, isSessionOpen } from '@/features/scheduling/sessionStatus';
import { useUpcomingSummary } from '@/features/scheduling/useUpcomingSummary';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { useOpenRiskFlags } from '../queries';

/** Marks the session that is in progress or comes next. */
function NextSessionChip({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('assessments');
  const currentTime = useCurrentTime();
  const summary = useUpcomingSummary(session.patient);
  const nextStart = Date.parse(summary?.next_start ?? session.start);
  // A cached `nextStart` that has passed rules out no session, so that the flag is never hidden.
  const followsAnotherSession = currentTime <= nextStart && nextStart < Date.parse(session.start);
  const isNext = currentTime < getSessionEnd(session) && !followsAnotherSession;
  return isNext && <Chip tone="danger" icon="flag" label={t('risk.title')} />;
}

export function SessionRiskChip({ session }: { session: Session }): ReactNode {
  const hasOpenFlag = useOpenRiskFlags(session.patient).length > 0;
  return hasOpenFlag && isSessionOpen(session) && <NextSessionChip session={session} />;
}
