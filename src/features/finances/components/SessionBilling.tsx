import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { Session } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import type { Tone } from '@/theme';
import { formatDate } from '@/utils/dateFormatting';
import { formatAmount } from '@/utils/money';

import { STATUS_TONES } from './EntryRow';
import { PackageProgress } from './PackageProgress';
import { useSessionCharge } from '../detailHooks';
import { getDisplayStatus, isUnattended, type PricedSession } from '../entries';
import { type Entry, openPackagesQuery } from '../queries';
import { useSettlement } from '../useSettlement';
import { chargeSessionsWrite, waiveSessionChargeWrite } from '../writes/chargeWrites';

type PriceLineProps = { amount: string; note: string; tone?: Tone; children?: ReactNode };

function PriceLine({ amount, note, tone, children }: PriceLineProps): ReactNode {
  return (
    <Row wraps gap="xs" justify="space-between">
      <Column>
        <Typography variant="rowTitle">{formatAmount(amount)}</Typography>
        <Typography variant="secondary" color={tone}>
          {note}
        </Typography>
      </Column>
      {children}
    </Row>
  );
}

function EntryBilling({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { settleEntry } = useSettlement();
  const status = getDisplayStatus(entry, useAccountCalendar().currentDate);
  const { payment } = entry;
  const note = payment
    ? t('billing.receivedOn', { date: formatDate(payment.date, 'shortDayMonth') })
    : t(`statuses.${status}`);
  return (
    <PriceLine amount={entry.amount} note={note} tone={STATUS_TONES[status]}>
      {payment ? (
        <Pill
          role="button"
          icon="receipt-outline"
          label={t('billing.openPayment')}
          onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
        />
      ) : (
        <Pill
          role="button"
          icon="cash-outline"
          label={t('billing.markPaid')}
          isPrimary
          onPress={() => settleEntry(entry)}
        />
      )}
    </PriceLine>
  );
}

function UnchargedBilling({ session }: { session: PricedSession }): ReactNode {
  const { t } = useTranslation('finances');
  const outbox = useOutbox();
  const { settleSession } = useSettlement();
  const usesPackage = useServerQuery(openPackagesQuery).data?.some(
    ({ patient }) => patient === session.patient,
  );
  return isUnattended(session) ? (
    <PriceLine amount={session.price} note={t('billing.notCharged')}>
      <Pill
        role="button"
        icon="cash-outline"
        label={t('billing.charge')}
        onPress={() => outbox.queueWrite(chargeSessionsWrite, { sessions: [session], usesPackage })}
      />
    </PriceLine>
  ) : (
    <PriceLine amount={session.price} note={t('billing.sessionPrice')}>
      <Pill
        role="button"
        icon="cash-outline"
        label={t('billing.markPaid')}
        onPress={() => settleSession(session)}
      />
    </PriceLine>
  );
}

export function SessionBilling({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('finances');
  const outbox = useOutbox();
  const charge = useSessionCharge(session);

  if (charge?.entry) {
    return <EntryBilling entry={charge.entry} />;
  }
  if (session.price === null) {
    return <Typography variant="secondary">{t('billing.freeOfCharge')}</Typography>;
  }
  const pricedSession = { ...session, price: session.price };
  if (!charge) {
    return <PriceLine amount={session.price} note={t('billing.sessionPrice')} />;
  }
  if (!charge.package) {
    return <UnchargedBilling session={pricedSession} />;
  }
  return (
    <PackageProgress sessionPackage={charge.package}>
      {isUnattended(session) && (
        <Pill
          role="button"
          label={t('billing.waive')}
          onPress={() => outbox.queueWrite(waiveSessionChargeWrite, pricedSession)}
        />
      )}
    </PackageProgress>
  );
}
