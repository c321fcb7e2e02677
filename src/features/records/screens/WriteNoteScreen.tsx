import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { Banner } from '@/components/ui/Banner';
import type { Session } from '@/features/scheduling/queries';
import { useSession } from '@/features/scheduling/useSession';
import type { ScreenProps } from '@/routes';
import type { RecordRoutes } from '@/routes/records';
import { useAccountCalendar } from '@/sync/useAccount';
import { useIsPendingSync, useOutbox, useRefusedInput } from '@/sync/useOutbox';

import { NoteFields } from '../components/NoteFields';
import { RecordEditor } from '../components/RecordEditor';
import { getNewNoteDraftName } from '../draftNames';
import { NOTE_FIELD_NAMES } from '../noteTexts';
import { buildFields } from '../textFields';
import { useSessionCompletion } from '../useSessionCompletion';
import { createNoteWrite } from '../writes';

type WriteNoteParams = RecordRoutes['WriteNote'];

function NewNoteEditor({ params, session }: { params: WriteNoteParams; session?: Session }): ReactNode {
  const { t } = useTranslation('records');
  const outbox = useOutbox();
  const completeSession = useSessionCompletion();
  const { currentDate, toLocal } = useAccountCalendar();
  const refusedNote = useRefusedInput(createNoteWrite, params.refusedItemId);
  const [id] = useState(() => refusedNote?.id ?? randomUUID());

  // A refused note is sent without its session: a deleted session would have it refused on every attempt.
  async function saveNote(values: Schemas['NoteTextRequest']): Promise<void> {
    const note = {
      ...values,
      id,
      patient: params.patientId,
      session: session?.id,
      is_closing: params.isClosing,
    };
    await outbox.submitWrite(createNoteWrite, note, params.refusedItemId);
    await completeSession(session);
  }

  return (
    <RecordEditor<Schemas['NoteTextRequest']>
      patientId={params.patientId}
      title={t(params.isClosing ? 'closing.title' : 'notes.newTitle')}
      draftName={getNewNoteDraftName(params)}
      savedValues={{
        clinical_date: refusedNote?.clinical_date ?? (session ? toLocal(session.start).date : currentDate),
        ...buildFields(NOTE_FIELD_NAMES, (name) => refusedNote?.[name] ?? ''),
      }}
      onSubmit={saveNote}
    >
      {(control) => (
        <>
          {params.isClosing && <Banner tone="info" icon="flag-outline" message={t('closing.hint')} />}
          <FormDateTime
            control={control}
            name="clinical_date"
            mode="date"
            label={t('fields.clinical_date')}
          />
          <NoteFields control={control} />
        </>
      )}
    </RecordEditor>
  );
}

/** A draft can outlive its session. It is then saved as a standalone note. */
function SessionNoteEditor({ params, sessionId }: { params: WriteNoteParams; sessionId: string }): ReactNode {
  const query = useSession(sessionId);
  const isPendingSync = useIsPendingSync(sessionId);
  if (hasErrorCode(query.error, 'not_found') && !isPendingSync) {
    return <NewNoteEditor params={params} />;
  }
  return query.data ? (
    <NewNoteEditor params={params} session={query.data} />
  ) : (
    <FallbackScreen query={query} />
  );
}

export function WriteNoteScreen({ route: { params } }: ScreenProps<'WriteNote'>): ReactNode {
  return params.sessionId ? (
    <SessionNoteEditor params={params} sessionId={params.sessionId} />
  ) : (
    <NewNoteEditor params={params} />
  );
}
