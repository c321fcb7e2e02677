import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { Banner } from '@/components/ui/Banner';
import type { Session } from '@/features/scheduling/queries';
import { useSession } from '@/features/scheduling/useSession';
import type { ScreenProps } from '@/routes';
import type { RecordRoutes } from '@/routes/records';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { type StoredDraft, useStoredDraft } from '@/sync/useStoredDraft';

import { DraftFormScreen } from '../components/DraftFormScreen';
import { NoteFields } from '../components/NoteFields';
import { getNewNoteDraftName } from '../drafts';
import { NOTE_FIELD_NAMES } from '../noteTexts';
import { buildFields } from '../textFields';
import { useSessionCompletion } from '../useSessionCompletion';
import { createNoteWrite } from '../writes';

type NoteValues = Schemas['NoteTextRequest'];
type WriteNoteFormProps = {
  params: RecordRoutes['WriteNote'];
  draft: StoredDraft<NoteValues>;
  session?: Session;
};

function WriteNoteForm({ params, draft, session }: WriteNoteFormProps): ReactNode {
  const { t } = useTranslation('records');
  const outbox = useOutbox();
  const completeSession = useSessionCompletion();
  const { currentDate, toLocal } = useAccountCalendar();
  const refusedNote = useRefusedInput(createNoteWrite, params.refusedItemId);
  const [id] = useState(randomUUID);
  const form = useDraftForm(draft, {
    clinical_date: refusedNote?.clinical_date ?? (session ? toLocal(session.start).date : currentDate),
    ...buildFields(NOTE_FIELD_NAMES, (name) => refusedNote?.[name] ?? ''),
  });

  async function saveNote(values: NoteValues): Promise<void> {
    const note = refusedNote ?? {
      id,
      patient: params.patientId,
      session: session?.id,
      is_closing: params.isClosing,
    };
    await outbox.submitWrite(createNoteWrite, { ...note, ...values }, params.refusedItemId);
    await completeSession(session);
  }

  return (
    <DraftFormScreen
      form={form}
      draft={draft}
      patientId={params.patientId}
      title={t(params.isClosing ? 'closing.title' : 'notes.newTitle')}
      submitLabel={t('notes.save')}
      onSubmit={saveNote}
    >
      {params.isClosing && <Banner tone="info" icon="flag-outline" message={t('closing.hint')} />}
      <FormDateTime
        control={form.control}
        name="clinical_date"
        mode="date"
        label={t('fields.clinical_date')}
      />
      <NoteFields control={form.control} />
    </DraftFormScreen>
  );
}

function SessionNoteForm({ sessionId, ...formProps }: WriteNoteFormProps & { sessionId: string }): ReactNode {
  const query = useSession(sessionId);
  return query.data ? (
    <WriteNoteForm {...formProps} session={query.data} />
  ) : (
    <FallbackScreen query={query} />
  );
}

export function WriteNoteScreen({ route: { params } }: ScreenProps<'WriteNote'>): ReactNode {
  const draft = useStoredDraft<NoteValues>(getNewNoteDraftName(params));
  if (!draft) {
    return null;
  }
  return params.sessionId ? (
    <SessionNoteForm params={params} draft={draft} sessionId={params.sessionId} />
  ) : (
    <WriteNoteForm params={params} draft={draft} />
  );
}
