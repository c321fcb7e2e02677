import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useDraftForm } from '@/components/forms/useDraftForm';
import { EMPTY_NOTE_TEXTS, NOTE_FIELD_NAMES, type NoteTexts } from '@/features/records/noteTexts';
import type { Session } from '@/features/scheduling/queries';
import type { StoredDraft } from '@/sync/useStoredDraft';

/** Holds only the edited fields, so a summary that arrives later fills the others. */
export type SummaryDraft = StoredDraft<Partial<NoteTexts>>;

export function getDraftName(recordingId: string, session: Session): string {
  return `summary/${session.patient}/${recordingId}`;
}

/** The four fields: the user's stored edits over `summary`, which is null until it is generated. */
export function useSummaryForm(draft: SummaryDraft, summary: NoteTexts | null): UseFormReturn<NoteTexts> {
  const form = useDraftForm(draft, summary ?? EMPTY_NOTE_TEXTS, { storesOnlyChanges: true });
  const isSummaryApplied = useRef(summary !== null);

  useEffect(() => {
    if (summary && !isSummaryApplied.current) {
      isSummaryApplied.current = true;
      NOTE_FIELD_NAMES.filter((name) => form.getValues(name).trim() === '').forEach((name) =>
        form.setValue(name, summary[name], { shouldValidate: true }),
      );
    }
  }, [form, summary]);
  return form;
}
