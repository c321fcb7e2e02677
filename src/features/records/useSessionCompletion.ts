import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import type { Session } from '@/features/scheduling/queries';
import { isSessionOpen } from '@/features/scheduling/sessionStatus';
import { changeStatusWrite, reopenSessionsWrite } from '@/features/scheduling/statusWrites';
import { useOutbox } from '@/sync/useOutbox';

/** Returns a function that confirms a saved note. If its session is open and has started, it becomes done. */
export function useSessionCompletion(): (session: Session | undefined) => Promise<void> {
  const { t } = useTranslation('records');
  const outbox = useOutbox();
  const showToast = useToast();

  return async (session) => {
    if (!session || !isSessionOpen(session) || Date.parse(session.start) > Date.now()) {
      showToast({ message: t('notes.saved') });
      return;
    }
    await outbox.queueWrite(changeStatusWrite, { session, status: 'done' });
    showToast({
      message: t('notes.savedAndDone'),
      onUndo: () => outbox.queueWrite(reopenSessionsWrite, { sessionIds: [session.id] }),
    });
  };
}
