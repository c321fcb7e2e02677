import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import type { Session } from '@/features/scheduling/queries';
import type { ManualStatus } from '@/features/scheduling/statusWrites';
import { useSyncClient } from '@/sync/SyncClient';
import { MINUTE_MS } from '@/utils/instants';
import { formatAmount } from '@/utils/money';

import { findCachedSessionCharge } from './detailHooks';
import { chargeSessionsWrite, waiveSessionChargeWrite } from './writes/chargeWrites';

const CANCELLATION_NOTICE_MS = 24 * 60 * MINUTE_MS;

/** Returns a function that asks whether to charge a missed session, or one cancelled within 24 hours. */
export function useSessionChargeOffer(): (session: Session, status: ManualStatus) => Promise<void> {
  const { t } = useTranslation('finances');
  const { outbox, queryClient } = useSyncClient();
  const { askQuestion } = useDialogs();

  return async (session, status) => {
    const isLateCancellation =
      status === 'cancelled' && Date.parse(session.start) - Date.now() < CANCELLATION_NOTICE_MS;
    if (session.price === null || (status !== 'missed' && !isLateCancellation)) {
      return;
    }
    const charge = findCachedSessionCharge(queryClient, session);
    if (charge.entry?.status === 'received') {
      return;
    }
    const usesPackage = charge.package !== null;
    // A missed session keeps its advance charge, whose amount may have been edited.
    const amount = formatAmount(status === 'missed' && charge.entry ? charge.entry.amount : session.price);
    const answer = await askQuestion<'charge' | 'waive'>({
      title: t(isLateCancellation ? 'chargeOffer.cancelledTitle' : 'chargeOffer.missedTitle'),
      message: t(isLateCancellation ? 'chargeOffer.cancelledMessage' : 'chargeOffer.missedMessage'),
      answers: [
        {
          value: 'charge',
          label: usesPackage ? t('chargeOffer.usePackage') : t('chargeOffer.charge', { amount }),
        },
        { value: 'waive', label: t('billing.waive') },
      ],
    });
    const closedSession = { ...session, price: session.price, status };
    if (answer === 'charge') {
      await outbox.queueWrite(chargeSessionsWrite, { sessions: [closedSession], usesPackage });
    } else if (answer === 'waive') {
      // The session may have been charged in advance.
      await outbox.queueWrite(waiveSessionChargeWrite, closedSession);
    }
  };
}
