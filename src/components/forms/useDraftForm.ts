import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import type { StoredDraft } from '@/sync/useStoredDraft';

/**
 * A form that starts from its stored draft and stores each change. Values equal to `savedValues` leave no
 * draft. Call `draft.removeValues()` once the write is in the outbox.
 */
export function useDraftForm<Values extends FieldValues>(
  draft: StoredDraft<Values>,
  savedValues: Values,
): UseFormReturn<Values> {
  const form = useForm<Values>({
    defaultValues: { ...savedValues, ...draft.initialValues } as DefaultValues<Values>,
  });
  const savedJson = JSON.stringify(savedValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (JSON.stringify(values) === savedJson) {
            void draft.removeValues();
          } else {
            draft.saveValues(values);
          }
        },
      }),
    [draft, form, savedJson],
  );
  return form;
}
