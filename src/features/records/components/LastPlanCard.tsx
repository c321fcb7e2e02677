import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { Session } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatShortDate } from '@/utils/dateFormatting';

import { lastPlanQuery } from '../queries';

export function LastPlanCard({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { currentDate } = useAccountCalendar();
  const note = useServerQuery(lastPlanQuery, session.id).data?.note;
  return (
    note && (
      <Card onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}>
        <Row gap="sm" justify="space-between">
          <Typography variant="label">
            {t('notes.lastPlan', { date: formatShortDate(note.clinical_date, currentDate) })}
          </Typography>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Row>
        <Typography numberOfLines={6}>{note.plan}</Typography>
      </Card>
    )
  );
}
