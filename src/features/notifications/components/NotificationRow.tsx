import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { CircleButton } from '@/components/ui/CircleButton';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { Patient } from '@/features/patients/queries';
import { openWhatsAppChat } from '@/features/patients/whatsAppChat';
import { useOpenRoute } from '@/routes/useOpenRoute';
import { useAccountCalendar } from '@/sync/useAccount';
import { joinDetails } from '@/utils/text';

import type { AppNotification } from '../queries';
import { getSubjectRoute } from '../subjectRoutes';

const SUBJECT_ICONS: Record<AppNotification['subject_kind'], IconName> = {
  session: 'calendar-clear-outline',
  anamnesis: 'clipboard-outline',
  assessment: 'pulse-outline',
  recording: 'mic-outline',
  document: 'document-text-outline',
  invoice: 'receipt-outline',
  calendar: 'sync-outline',
  account_export: 'download-outline',
  '': 'notifications-outline',
};

type NotificationRowProps = { notification: AppNotification; patient: Patient | undefined; isNew: boolean };

export function NotificationRow({ notification, patient, isNew }: NotificationRowProps): ReactNode {
  const { t } = useTranslation(['notifications', 'patients']);
  const { formatInstant } = useAccountCalendar();
  const openRoute = useOpenRoute();
  const route = getSubjectRoute(notification);
  const chatPatient = notification.subject_kind === 'session' ? patient : undefined;
  const tone = isNew ? 'info' : 'neutral';
  return (
    <Row gap="sm">
      <Column isFlexible>
        <ListRow
          title={notification.title}
          subtitle={
            <Column gap="xs">
              <Typography variant="secondary">{notification.body}</Typography>
              <Typography variant="caption" color={isNew ? 'accentText' : 'textSecondary'}>
                {joinDetails(
                  isNew && t('new'),
                  notification.is_urgent && t('urgent'),
                  formatInstant(notification.created_at),
                )}
              </Typography>
            </Column>
          }
          leading={
            <IconAvatar
              icon={SUBJECT_ICONS[notification.subject_kind]}
              tone={notification.is_urgent ? 'danger' : tone}
            />
          }
          trailing={chatPatient && null}
          onPress={route && (() => openRoute(route))}
        />
      </Column>
      {chatPatient && (
        <CircleButton
          icon="logo-whatsapp"
          label={t('patients:openWhatsApp')}
          onPress={() => openWhatsAppChat(chatPatient)}
        />
      )}
    </Row>
  );
}
