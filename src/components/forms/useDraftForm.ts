import { useEffect, useEffectEvent } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import type { StoredDraft } from '@/sync/useStoredDraft';
import { pickChanges } from '@/utils/rows';

export type DraftFormOptions = {
  /** Leaves unedited fields out of the draft, so that a reopened form takes them from its new `savedValues`. */
  storesOnlyChanges?: boolean;
};

/**
 * A form that starts from its stored draft and stores each change. Values equal to `savedValues` leave no
 * draft. Call `draft.removeValues()` once the write is in the outbox.
 */
export function useDraftForm<Values extends FieldValues>(
  draft: StoredDraft<Partial<NoInfer<Values>>>,
  savedValues: Values,
  { storesOnlyChanges }: DraftFormOptions = {},
): UseFormReturn<Values> {
  const form = useForm<Values>({
    defaultValues: { ...savedValues, ...draft.initialValues } as DefaultValues<Values>,
  });

  const storeValues = useEffectEvent((values: Values) => {
    if (JSON.stringify(values) === JSON.stringify(savedValues)) {
      void draft.removeValues();
    } else {
      draft.saveValues(storesOnlyChanges ? pickChanges(savedValues, values) : values);
    }
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) }),
    [form],
  );
  return form;
}
