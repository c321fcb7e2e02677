import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { translateError, translateFieldError } from '@/api/errorMessages';
import { HttpError } from '@/api/errors';

/** Puts each field error under the input of the same name, and any other failure in `errors.root`. */
export function showSubmitError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldErrors = error instanceof HttpError ? error.body.field_errors : [];
  const visibleErrors = fieldErrors.filter(
    ({ field }) => form.getValues(field as Path<Values>) !== undefined,
  );
  visibleErrors.forEach((fieldError, index) => {
    form.setError(
      fieldError.field as Path<Values>,
      { message: translateFieldError(fieldError) },
      { shouldFocus: index === 0 },
    );
  });
  if (visibleErrors.length === 0) {
    form.setError('root', { message: translateError(error) });
  }
}
