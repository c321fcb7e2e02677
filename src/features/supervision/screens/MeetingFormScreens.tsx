import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSelect } from '@/components/forms/FormChoices';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { FormTextCard } from '@/components/forms/FormTextCard';
import type { ScreenProps } from '@/routes';
import { type AccountCalendar, useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';
import { type LocalDateTime, MINUTE_MS } from '@/utils/instants';
import { pickChanges } from '@/utils/rows';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { SupervisionEditor, type EditorProps } from '../components/SupervisionEditor';
import { MAX_TEXT_LENGTH } from '../limits';
import { meetingByIdQuery } from '../queries';
import { useGroups } from '../useGroups';
import { createMeetingWrite, type MeetingFields, updateMeetingWrite } from '../writes/meetingWrites';

const HOUR_MS = 60 * MINUTE_MS;

type MeetingFormValues = LocalDateTime & Pick<MeetingFields, 'group' | 'notes'>;

function convertToFields(
  { group, date, time, notes }: MeetingFormValues,
  calendar: AccountCalendar,
): MeetingFields {
  return { group, date: calendar.toInstant({ date, time }), notes };
}

function MeetingEditor(props: EditorProps<MeetingFormValues>): ReactNode {
  const { t } = useTranslation('supervision');
  const groupOptions = [
    { value: null, label: t('meetings.individual') },
    ...(useGroups().data ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <SupervisionEditor
      {...props}
      subjectKind="meetings"
      subjectName={t('meetings.detailTitle')}
      getAnonymousText={({ notes }) => notes}
    >
      {(control) => (
        <>
          <FormSelect
            control={control}
            name="group"
            label={t('meetings.group')}
            options={groupOptions}
            isOptional
          />
          <FieldRow minWidths={[190, 110]}>
            <FormDateTime control={control} name="date" mode="date" label={t('date')} />
            <FormDateTime control={control} name="time" mode="time" label={t('meetings.time')} />
          </FieldRow>
          <FormTextCard
            control={control}
            name="notes"
            label={t('meetings.notes')}
            placeholder={t('meetings.notesPlaceholder')}
            maxLength={MAX_TEXT_LENGTH}
            minLineCount={8}
          />
        </>
      )}
    </SupervisionEditor>
  );
}

export function NewMeetingScreen({ navigation, route: { params } }: ScreenProps<'NewMeeting'>): ReactNode {
  const { t } = useTranslation('supervision');
  const calendar = useAccountCalendar();
  const outbox = useOutbox();
  const [id] = useState(() => randomUUID());
  const nextFullHour = Math.ceil(useCurrentTime() / HOUR_MS) * HOUR_MS;
  return (
    <MeetingEditor
      title={t('meetings.newTitle')}
      draftName={`new-meeting/${params.groupId ?? ''}`}
      savedValues={{ group: params.groupId ?? null, ...calendar.toLocal(nextFullHour), notes: '' }}
      onSubmit={(values) =>
        outbox.submitWrite(createMeetingWrite, { id, ...convertToFields(values, calendar) })
      }
      onSubmitted={() => navigation.replace('Meeting', { meetingId: id })}
    />
  );
}

export function EditMeetingScreen({ route: { params } }: ScreenProps<'EditMeeting'>): ReactNode {
  const { t } = useTranslation('supervision');
  const calendar = useAccountCalendar();
  const outbox = useOutbox();
  const query = useRowById(meetingByIdQuery, params.meetingId);
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  const { id, group, date, notes } = query.data;

  function saveChanges(values: MeetingFormValues, savedValues: MeetingFormValues): Promise<void> {
    const changes = pickChanges(convertToFields(savedValues, calendar), convertToFields(values, calendar));
    return outbox.submitWrite(updateMeetingWrite, { id, changes });
  }

  return (
    <MeetingEditor
      title={t('meetings.editTitle')}
      draftName={`meeting/${id}`}
      storesOnlyChanges
      savedValues={{ group, ...calendar.toLocal(date), notes }}
      onSubmit={saveChanges}
    />
  );
}
