import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useSessionChargeOffer } from '@/features/finances/useSessionChargeOffer';
import type { Session } from '@/features/scheduling/queries';
import {
  changeStatusWrite,
  type ManualStatus,
  reopenSessionsWrite,
} from '@/features/scheduling/statusWrites';
import { useOutbox } from '@/sync/useOutbox';
import { playCommitHaptic } from '@/utils/haptics';

import { useFollowingSessionsQuestion } from './useFollowingSessionsQuestion';

type SessionActions = {
  changeStatus: (session: Session, status: ManualStatus) => Promise<void>;
  reopenSession: (session: Session) => Promise<void>;
};

export function useSessionActions(): SessionActions {
  const { t } = useTranslation('agenda');
  const outbox = useOutbox();
  const showToast = useToast();
  const offerCharge = useSessionChargeOffer();
  const askIncludesFollowing = useFollowingSessionsQuestion();

  function reopenSession(session: Session): Promise<void> {
    return outbox.queueWrite(reopenSessionsWrite, { sessionIds: [session.id] });
  }

  async function changeStatus(session: Session, status: ManualStatus): Promise<void> {
    const includesFollowing =
      status === 'cancelled' && (await askIncludesFollowing(session, t('following.cancelTitle')));
    if (includesFollowing === undefined) {
      return;
    }
    await outbox.queueWrite(changeStatusWrite, { session, status, includesFollowing });
    playCommitHaptic();
    await offerCharge(session, status);
    const isUndoable = status !== 'confirmed' && !includesFollowing;
    showToast({
      message: t(includesFollowing ? 'toasts.seriesCancelled' : `toasts.${status}`),
      onUndo: isUndoable ? () => reopenSession(session) : undefined,
    });
  }

  return { changeStatus, reopenSession };
}
