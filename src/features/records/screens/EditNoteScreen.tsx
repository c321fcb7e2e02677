import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormDateTime } from '@/components/forms/FormDateTime';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';

import { NoteFields } from '../components/NoteFields';
import { RecordEditor } from '../components/RecordEditor';
import { getNoteDraftName } from '../draftNames';
import { noteByIdQuery } from '../queries';
import { buildFields, findDifferingFieldNames, NOTE_REVISION_FIELD_NAMES } from '../textFields';
import { editNoteWrite } from '../writes';

/** The draft keeps its base revision, so an old draft conflicts instead of replacing a newer text. */
type EditValues = Schemas['NoteTextRequest'] & { base_revision_id: string };

export function EditNoteScreen({ navigation, route }: ScreenProps<'EditNote'>): ReactNode {
  const { t } = useTranslation('records');
  const outbox = useOutbox();
  const query = useRowById(noteByIdQuery, route.params.noteId);
  const note = query.data;
  if (!note) {
    return <FallbackScreen query={query} />;
  }
  const { id: noteId, patient: patientId } = note;

  async function saveEdit(values: EditValues, savedValues: EditValues): Promise<void> {
    if (findDifferingFieldNames(NOTE_REVISION_FIELD_NAMES, values, savedValues).length > 0) {
      const edit = { ...values, revision_id: randomUUID() };
      await outbox.submitWrite(editNoteWrite, { noteId, patientId, edit });
    }
  }

  return (
    <RecordEditor<EditValues>
      patientId={patientId}
      title={t('notes.editTitle')}
      draftName={getNoteDraftName(note)}
      savedValues={{
        ...buildFields(NOTE_REVISION_FIELD_NAMES, (name) => note[name]),
        base_revision_id: note.revision_id,
      }}
      successMessage={t('notes.saved')}
      onSubmit={saveEdit}
      onConflict={(localText) => navigation.replace('NoteConflict', { noteId, localText })}
    >
      {(control) => (
        <>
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
