import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { IconAvatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { usePatient } from '@/features/patients/queries';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import type { Tone } from '@/theme';
import { formatShortDate } from '@/utils/dateFormatting';
import { capitalizeText, joinDetails } from '@/utils/text';

import { AmountRow } from './AmountRow';
import { SettleButton } from './SettleButton';
import { countEntries, type DisplayStatus, getDisplayStatus, sumSignedCents } from '../entries';
import type { EntryGroup } from '../entryDays';
import { describeEntry, describeEntryCount } from '../entryTexts';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  pending: 'warning',
  overdue: 'danger',
  received: 'success',
  paid: 'neutral',
};

const STATUS_ICONS: Record<DisplayStatus, IconName> = {
  pending: 'time-outline',
  overdue: 'alert',
  received: 'arrow-down',
  paid: 'arrow-up',
};

type EntryRowProps = {
  entries: EntryGroup;
  showsPatient?: boolean;
  showsDate?: boolean;
  /** By default a patient's settled entry opens its payment, and any other entry opens its form. */
  opensForm?: boolean;
};

export function EntryRow({ entries, showsPatient, showsDate, opensForm }: EntryRowProps): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();
  const timeZone = useAccount().time_zone;
  const [entry] = entries;
  const patient = usePatient(entry.patient ?? undefined).data;
  const status = getDisplayStatus(entry, currentDate);
  const tone = STATUS_TONES[status];
  const description =
    entries.length > 1 ? describeEntryCount(countEntries(entries)) : describeEntry(entry, timeZone);
  const title = showsPatient && patient ? patient.name : description;
  const dateText = formatShortDate(entry.payment?.date ?? entry.due_date, currentDate);
  const details = joinDetails(
    title !== description && description,
    showsDate && (entry.payment ? dateText : t('dueOn', { date: dateText })),
    entry.payment && t(`methods.${entry.payment.method}`),
  );

  function openEntry(): void {
    if (entry.payment && entry.patient !== null && !opensForm) {
      navigation.navigate('Payment', { paymentId: entry.payment.id });
    } else {
      navigation.navigate('EditEntry', { entryId: entry.id });
    }
  }

  return (
    <AmountRow
      leading={<IconAvatar icon={STATUS_ICONS[status]} tone={tone} />}
      title={title}
      subtitle={
        capitalizeText(details) ||
        t(entry.description ? `categories.${entry.category}` : `types.${entry.type}`)
      }
      cents={sumSignedCents(entries)}
      note={{ text: t(`statuses.${status}`), tone }}
      chip={<PendingSyncChip rowId={entry.id} />}
      action={entry.payment ? undefined : <SettleButton entry={entry} name={title} />}
      onPress={openEntry}
    />
  );
}
