import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { isUndelivered } from '@/features/scheduling/sessionStatus';
import { useAccountCalendar } from '@/sync/useAccount';
import type { Tone } from '@/theme';
import { joinDetails } from '@/utils/text';

import type { Reminder } from '../queries';

const REPLY_APPEARANCES = {
  confirm: { icon: 'checkmark', tone: 'success' },
  reschedule: { icon: 'swap-horizontal', tone: 'warning' },
  text: { icon: 'chatbubble-outline', tone: 'info' },
} as const;

type LogLineProps = { text: string; detail?: string; icon?: IconName; tone?: Tone };

export function LogLine({ text, detail, icon = 'logo-whatsapp', tone }: LogLineProps): ReactNode {
  return (
    <Row accessible gap="md">
      <IconAvatar icon={icon} tone={tone} />
      <Column isFlexible>
        <Typography>{text}</Typography>
        {detail !== undefined && <Typography variant="secondary">{detail}</Typography>}
      </Column>
    </Row>
  );
}

type ReminderLogEntryProps = { reminder: Reminder; sessionStart: string; senderName: string };

/** One reminder's delivery, followed by its replies. */
export function ReminderLogEntry({ reminder, sessionStart, senderName }: ReminderLogEntryProps): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatInstant } = useAccountCalendar();
  const { state, failure_reason: failureReason, sent_at: sentAt } = reminder.message;
  const isForEarlierStart = Date.parse(reminder.session_start) !== Date.parse(sessionStart);
  return (
    <>
      <LogLine
        text={t(`common:delivery.states.${state}`)}
        detail={joinDetails(
          formatInstant(sentAt ?? reminder.created_at),
          isForEarlierStart && t('log.earlierStart'),
          isUndelivered(state) && t(`common:delivery.failureReasons.${failureReason || 'unconfirmed'}`),
        )}
        tone={isUndelivered(state) ? 'danger' : 'neutral'}
      />
      {reminder.replies.map((reply) => (
        <LogLine
          key={reply.id}
          text={t(`log.replies.${reply.kind === 'text' && reply.text === '' ? 'media' : reply.kind}`, {
            name: senderName,
            text: reply.text,
          })}
          detail={joinDetails(formatInstant(reply.sent_at), isForEarlierStart && t('log.earlierStart'))}
          {...REPLY_APPEARANCES[reply.kind]}
        />
      ))}
    </>
  );
}
