import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { useDraftForm } from '@/components/forms/useDraftForm';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { type StoredDraft, useStoredDraft } from '@/sync/useStoredDraft';

import { DraftFormScreen } from '../components/DraftFormScreen';
import { NoteFields } from '../components/NoteFields';
import { getNoteDraftName } from '../drafts';
import type { Note } from '../queries';
import { buildFields, findDifferingFieldNames, NOTE_REVISION_FIELD_NAMES } from '../textFields';
import { useNote } from '../useNote';
import { editNoteWrite } from '../writes';

/** The draft keeps its base revision, so an old draft conflicts instead of replacing a newer text. */
type EditValues = Schemas['NoteTextRequest'] & { base_revision_id: string };
type NoteEditorProps = { note: Note; onConflict: (values: EditValues) => void };

function EditNoteForm({
  note,
  draft,
  onConflict,
}: NoteEditorProps & { draft: StoredDraft<EditValues> }): ReactNode {
  const { t } = useTranslation('records');
  const outbox = useOutbox();
  const [savedValues] = useState({
    ...buildFields(NOTE_REVISION_FIELD_NAMES, (name) => note[name]),
    base_revision_id: note.revision_id,
  });
  const form = useDraftForm(draft, savedValues);

  async function saveEdit(values: EditValues): Promise<void> {
    if (findDifferingFieldNames(NOTE_REVISION_FIELD_NAMES, values, savedValues).length > 0) {
      const edit = { ...values, revision_id: randomUUID() };
      await outbox.submitWrite(editNoteWrite, { noteId: note.id, patientId: note.patient, edit });
    }
  }

  return (
    <DraftFormScreen
      form={form}
      draft={draft}
      patientId={note.patient}
      title={t('notes.editTitle')}
      submitLabel={t('notes.save')}
      successMessage={t('notes.saved')}
      onSubmit={saveEdit}
      onConflict={onConflict}
    >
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

function NoteEditor(props: NoteEditorProps): ReactNode {
  const draft = useStoredDraft<EditValues>(getNoteDraftName(props.note));
  return draft && <EditNoteForm {...props} draft={draft} />;
}

export function EditNoteScreen({ navigation, route }: ScreenProps<'EditNote'>): ReactNode {
  const { noteId } = route.params;
  const query = useNote(noteId);
  return query.data ? (
    <NoteEditor
      note={query.data}
      onConflict={(localText) => navigation.replace('NoteConflict', { noteId, localText })}
    />
  ) : (
    <FallbackScreen query={query} />
  );
}
