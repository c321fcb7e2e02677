import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { playCommitHaptic } from '@/utils/haptics';
import { formatAmount } from '@/utils/money';

import { buildSessionEntry, getSettledStatus, type PricedSession } from './entries';
import type { Entry } from './queries';
import { waiveSessionChargeWrite } from './writes/chargeWrites';
import { createPaymentWrite, undoPaymentWrite } from './writes/paymentWrites';

type SettlementActions = {
  settleEntry: (entry: Entry) => Promise<void>;
  /** For a session that has no entry yet. */
  settleSession: (session: PricedSession) => Promise<void>;
};

/** Settles with one tap, dated today, and offers to undo it. */
export function useSettlement(): SettlementActions {
  const { t } = useTranslation('finances');
  const outbox = useOutbox();
  const showToast = useToast();
  const { currentDate } = useAccountCalendar();
  const timeZone = useAccount().time_zone;

  async function queuePayment(entry: Entry, unchargedSession?: PricedSession): Promise<void> {
    const settlement = {
      payment: { id: randomUUID(), date: currentDate, method: entry.method },
      entries: [entry],
    };

    async function undoPayment(): Promise<void> {
      await outbox.queueWrite(undoPaymentWrite, settlement);
      // A done session stays owed; any other was charged only by this payment.
      if (unchargedSession && unchargedSession.status !== 'done') {
        await outbox.queueWrite(waiveSessionChargeWrite, unchargedSession);
      }
    }

    await outbox.queueWrite(createPaymentWrite, { ...settlement, sessionId: unchargedSession?.id });
    playCommitHaptic();
    showToast({
      message: t(`toasts.${getSettledStatus(entry.type)}`, { amount: formatAmount(entry.amount) }),
      onUndo: undoPayment,
    });
  }

  return {
    settleEntry: (entry) => queuePayment(entry),
    settleSession: (session) => queuePayment(buildSessionEntry(session, timeZone), session),
  };
}
