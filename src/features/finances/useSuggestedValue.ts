import { useEffect, useRef } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

/** Sets the field to each new `suggestion`, unless the user has entered another value. */
export function useSuggestedValue<Values extends FieldValues, Name extends FieldPath<Values>>(
  form: UseFormReturn<Values>,
  name: Name,
  suggestion: FieldPathValue<Values, Name>,
): void {
  const { getValues, setValue } = form;
  const appliedSuggestion = useRef(suggestion);

  useEffect(() => {
    const value = getValues(name);
    if (value === '' || value === appliedSuggestion.current) {
      setValue(name, suggestion, { shouldValidate: suggestion !== '' });
      appliedSuggestion.current = suggestion;
    }
  }, [getValues, name, setValue, suggestion]);
}
