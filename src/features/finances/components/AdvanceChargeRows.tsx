import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatDate, formatMonth } from '@/utils/dateFormatting';
import { playCommitHaptic } from '@/utils/haptics';
import { formatCents, sumCents } from '@/utils/money';
import { addMonths, getMonth, type PlainMonth } from '@/utils/plainDates';
import { joinDetails } from '@/utils/text';

import { type ProjectedSession, projectedSessionsQuery } from '../queries';
import { chargeSessionsWrite } from '../writes/chargeWrites';

type UnchargedMonth = { month: PlainMonth; sessions: ProjectedSession[]; amount: string };

function useUnchargedMonth(patientId: string, month: PlainMonth): UnchargedMonth {
  const sessions = (useServerQuery(projectedSessionsQuery, month).data ?? []).filter(
    ({ patient }) => patient === patientId,
  );
  return { month, sessions, amount: formatCents(sumCents(sessions.map(({ price }) => ({ amount: price })))) };
}

/** Offers to charge the patient's booked sessions of this month and of the next. */
export function AdvanceChargeRows({ patientId }: { patientId: string }): ReactNode {
  const { t } = useTranslation('finances');
  const outbox = useOutbox();
  const showToast = useToast();
  const { askConfirmation } = useDialogs();
  const { currentDate, toLocal } = useAccountCalendar();
  const currentMonth = useUnchargedMonth(patientId, getMonth(currentDate));
  const nextMonth = useUnchargedMonth(patientId, addMonths(getMonth(currentDate), 1));
  const unchargedMonths = [currentMonth, nextMonth].filter(({ sessions }) => sessions.length > 0);

  async function chargeMonth({ month, sessions, amount }: UnchargedMonth): Promise<void> {
    const dates = sessions.map(({ start }) => formatDate(toLocal(start).date, 'shortDayMonth')).join(', ');
    const isConfirmed = await askConfirmation({
      title: t('advance.question', { month: formatMonth(month) }),
      message: t('advance.message', { count: sessions.length, dates }),
      confirmLabel: t('chargeOffer.charge', { amount }),
    });
    if (isConfirmed) {
      await outbox.queueWrite(chargeSessionsWrite, {
        sessions: sessions.map((session) => ({ ...session, status: 'scheduled' as const })),
      });
      playCommitHaptic();
      showToast({ message: t('advance.charged', { count: sessions.length }) });
    }
  }

  return (
    unchargedMonths.length > 0 && (
      <RowGroup label={t('advance.title')}>
        {unchargedMonths.map((uncharged) => (
          <ListRow
            key={uncharged.month}
            title={t('advance.monthSessions', { month: formatMonth(uncharged.month) })}
            subtitle={joinDetails(t('sessionCount', { count: uncharged.sessions.length }), uncharged.amount)}
            leading={<IconAvatar icon="calendar-clear-outline" tone="info" />}
            onPress={() => chargeMonth(uncharged)}
          />
        ))}
      </RowGroup>
    )
  );
}
