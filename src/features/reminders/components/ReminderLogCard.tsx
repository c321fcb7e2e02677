import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerAction } from '@/components/data/useServerAction';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { SkeletonRow } from '@/components/ui/Skeleton';
import type { Patient } from '@/features/patients/queries';
import { openWhatsAppChat } from '@/features/patients/whatsAppChat';
import type { Session } from '@/features/scheduling/queries';
import { getDisplayStatus } from '@/features/scheduling/sessionStatus';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { MINUTE_MS } from '@/utils/instants';
import { getFirstName } from '@/utils/text';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { LogLine, ReminderLogEntry } from './ReminderLogEntry';
import { reminderSettingsQuery, sessionRemindersQuery } from '../queries';

const REMINDER_LEAD_TIME_MS = 24 * 60 * MINUTE_MS;

type ReminderLogCardProps = { session: Session; patient: Patient };

/** Says when the session's reminder goes out, or why it does not. */
function UnsentReminderLine({ session, patient }: ReminderLogCardProps): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatInstant } = useAccountCalendar();
  const currentTime = useCurrentTime();
  const settings = useServerQuery(reminderSettingsQuery).data;
  const dueTime = Date.parse(session.start) - REMINDER_LEAD_TIME_MS;

  if (session.status !== 'scheduled' || Date.parse(session.start) <= currentTime) {
    return <LogLine text={t('log.none')} />;
  }
  if (!patient.reminders_enabled) {
    return <LogLine icon="notifications-off-outline" text={t('log.disabled')} />;
  }
  if (settings?.is_whatsapp_available === false) {
    return <LogLine tone="warning" text={t('common:errors.whatsapp_unavailable')} />;
  }
  return (
    <LogLine
      icon="time-outline"
      text={t('log.planned')}
      detail={dueTime > currentTime ? formatInstant(dueTime) : t('log.soon')}
    />
  );
}

export function ReminderLogCard({ session, patient }: ReminderLogCardProps): ReactNode {
  const { t } = useTranslation(['reminders', 'patients']);
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { data: reminders, error } = useServerQuery(sessionRemindersQuery, session.id);
  const resend = useServerAction(
    (api) => api.POST('/reminders', { body: { id: randomUUID(), session: session.id } }),
    ['sessions', 'reminders'],
  );
  const status = getDisplayStatus(session);
  const isNumberUnreachable = reminders?.at(-1)?.message.failure_reason === 'recipient_unreachable';
  const hasTypedReply = reminders?.some(({ replies }) => replies.some(({ kind }) => kind === 'text'));
  const needsContact =
    ['reschedule_requested', 'no_answer', 'not_delivered'].includes(status) || hasTypedReply;
  const fallback = error ? (
    <LogLine icon="cloud-offline-outline" text={t('log.unavailable')} />
  ) : (
    <SkeletonRow />
  );

  return (
    <Card label={t('log.title')}>
      {reminders?.map((reminder) => (
        <ReminderLogEntry
          key={reminder.id}
          reminder={reminder}
          sessionStart={session.start}
          senderName={getFirstName(patient.guardian_name || patient.name)}
        />
      ))}
      {session.reminder_state === null ? (
        <UnsentReminderLine session={session} patient={patient} />
      ) : (
        !reminders && fallback
      )}
      {status === 'not_delivered' && isNumberUnreachable && (
        <ActionButton
          variant="link"
          icon="create-outline"
          label={t('log.correctPhone')}
          onPress={() => navigation.navigate('EditPatient', { patientId: patient.id })}
        />
      )}
      {status === 'not_delivered' && Date.parse(session.start) > currentTime && (
        <ActionButton
          variant="link"
          icon="refresh"
          label={t('log.resend')}
          isBusy={resend.isRunning}
          onPress={resend.run}
        />
      )}
      {needsContact && (
        <ActionButton
          variant="link"
          icon="logo-whatsapp"
          label={t('patients:openWhatsApp')}
          onPress={() => openWhatsAppChat(patient)}
        />
      )}
    </Card>
  );
}
