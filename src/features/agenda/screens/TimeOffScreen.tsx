import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useToast } from '@/components/overlays/ToastProvider';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { usePatientsById } from '@/features/patients/queries';
import { sessionRangeQuery } from '@/features/scheduling/queries';
import { isSessionOpen } from '@/features/scheduling/sessionStatus';
import { cancelSessionsWrite, reopenSessionsWrite } from '@/features/scheduling/statusWrites';
import { createTimeOffWrite, deleteTimeOffWrite } from '@/features/scheduling/timeOffWrites';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import { playCommitHaptic } from '@/utils/haptics';
import { addDays } from '@/utils/plainDates';

import { BookedTimeOff } from '../components/BookedTimeOff';

export function TimeOffScreen({ navigation, route: { params } }: ScreenProps<'TimeOff'>): ReactNode {
  const { t } = useTranslation(['agenda', 'scheduling']);
  const { formatInstant } = useAccountCalendar();
  const outbox = useOutbox();
  const showToast = useToast();
  const patientsById = usePatientsById();
  const { control } = useForm({
    defaultValues: { startDate: params.startDate, endDate: addDays(params.startDate, 6) },
  });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const isRangeValid = startDate <= endDate;
  const query = useServerQuery(sessionRangeQuery, { startDate, endDate }, { isEnabled: isRangeValid });
  const openSessions = isRangeValid ? query.data?.filter(isSessionOpen) : [];
  const sessionIds = openSessions?.map(({ id }) => id) ?? [];

  async function takeTimeOff(): Promise<void> {
    const timeOff = { id: randomUUID(), start_date: startDate, end_date: endDate };
    await outbox.queueWrite(createTimeOffWrite, timeOff);
    await outbox.queueWrite(cancelSessionsWrite, { sessionIds });
    playCommitHaptic();
    showToast({
      message: t('timeOff.cancelled', { count: sessionIds.length }),
      async onUndo() {
        await outbox.queueWrite(deleteTimeOffWrite, timeOff);
        await outbox.queueWrite(reopenSessionsWrite, { sessionIds });
      },
    });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('timeOff.title')} exit="back" />
      <QueryList
        query={{ ...query, data: openSessions }}
        layout="grouped"
        header={
          <>
            <BookedTimeOff />
            <Typography color="textSecondary">{t('timeOff.introduction')}</Typography>
            <FieldRow minWidths={[200, 200]}>
              <FormDateTime control={control} name="startDate" mode="date" label={t('timeOff.startDate')} />
              <FormDateTime
                control={control}
                name="endDate"
                mode="date"
                label={t('timeOff.endDate')}
                minDate={startDate}
              />
            </FieldRow>
          </>
        }
        renderRow={(session) => {
          const patientName = patientsById.get(session.patient)?.name ?? '';
          return (
            <ListRow
              title={patientName}
              subtitle={formatInstant(session.start)}
              leading={<Avatar name={patientName} />}
            />
          );
        }}
        emptyState={
          isRangeValid ? (
            <Banner tone="success" icon="checkmark" message={t('timeOff.empty')} />
          ) : (
            <Banner tone="warning" message={t('timeOff.invalidRange')} />
          )
        }
      />
      <ScreenFooter>
        <ActionButton
          variant={sessionIds.length > 0 ? 'danger' : 'primary'}
          label={t('timeOff.cancel', { count: sessionIds.length })}
          isDisabled={!isRangeValid || !openSessions}
          onPress={takeTimeOff}
        />
      </ScreenFooter>
    </Screen>
  );
}
