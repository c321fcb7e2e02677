import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormScreen, SUBMIT_CANCELLED } from '@/components/forms/FormScreen';
import { PersonCard } from '@/components/ui/PersonCard';
import { usePatient } from '@/features/patients/queries';
import { editSessionWrite } from '@/features/scheduling/bookingWrites';
import type { Session } from '@/features/scheduling/queries';
import { useSession } from '@/features/scheduling/useSession';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { pickChanges } from '@/utils/rows';

import { ScheduleWarnings } from '../components/form/ScheduleWarnings';
import { SessionFields } from '../components/form/SessionFields';
import {
  convertToSessionFields,
  convertToSessionFormValues,
  type SessionFormValues,
} from '../sessionFormValues';
import { useFollowingSessionsQuestion } from '../useFollowingSessionsQuestion';
import { useSchedulePreview } from '../useSchedulePreview';

function EditSessionForm({
  initialSession,
  refusedItemId,
}: {
  initialSession: Session;
  refusedItemId?: string;
}): ReactNode {
  const { t } = useTranslation(['agenda', 'common']);
  const calendar = useAccountCalendar();
  const outbox = useOutbox();
  const askIncludesFollowing = useFollowingSessionsQuestion();
  // Changes are measured against what the form opened with, so another device's edit of an untouched field stays.
  const [session] = useState(initialSession);
  const patient = usePatient(session.patient).data;
  const refusedChanges = useRefusedInput(editSessionWrite, refusedItemId)?.changes;
  const form = useForm({
    defaultValues: convertToSessionFormValues({ ...session, ...refusedChanges }, calendar),
  });
  const preview = useSchedulePreview(
    useWatch({ control: form.control, compute: (values) => ({ ...values }) }),
    session.id,
  );

  async function saveChanges(values: SessionFormValues): Promise<unknown> {
    const changes = pickChanges(
      { ...session, start: new Date(session.start).toISOString() },
      convertToSessionFields(values, calendar),
    );
    const includesFollowing =
      Object.keys(changes).length > 0 && (await askIncludesFollowing(session, t('following.editTitle')));
    if (includesFollowing === undefined) {
      return SUBMIT_CANCELLED;
    }
    return outbox.submitWrite(
      editSessionWrite,
      { session, changes: { ...changes, includes_following: includesFollowing } },
      refusedItemId,
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('form.editTitle')}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      onSubmit={saveChanges}
    >
      {patient && <PersonCard name={patient.name} subtitle={calendar.formatInstant(session.start)} />}
      <SessionFields form={form} />
      <ScheduleWarnings preview={preview} />
    </FormScreen>
  );
}

export function EditSessionScreen({ route: { params } }: ScreenProps<'EditSession'>): ReactNode {
  const query = useSession(params.sessionId);
  return query.data ? (
    <EditSessionForm initialSession={query.data} refusedItemId={params.refusedItemId} />
  ) : (
    <FallbackScreen query={query} />
  );
}
