import { i18next, TRANSLATIONS } from '@/i18n';
import { formatDate } from '@/utils/dateFormatting';

import { type ErrorBody, HttpError, NetworkError } from './errors';

const NAMESPACES = Object.keys(TRANSLATIONS.en);

/** Looks `errors.<code>` up in every namespace. A parameter named `*_date` is shown as a date. */
export function translateErrorCode(code: string, params: Record<string, string> = {}): string | undefined {
  const key = NAMESPACES.map((namespace) => `${namespace}:errors.${code}`).find((candidate) =>
    i18next.exists(candidate),
  );
  const values = Object.entries(params).map(
    ([name, value]) => [name, name.endsWith('_date') ? formatDate(value, 'long') : value] as const,
  );
  return key && i18next.t(key, { defaultValue: '', replace: Object.fromEntries(values) });
}

export function translateFieldError({ code, params }: ErrorBody['field_errors'][number]): string {
  return translateErrorCode(code, params) ?? i18next.t('errors.invalid');
}

export function translateErrorBody({ code, field_errors: [fieldError] }: ErrorBody): string {
  return fieldError
    ? translateFieldError(fieldError)
    : (translateErrorCode(code) ?? i18next.t('errors.unknown'));
}

export function translateError(error: unknown): string {
  if (error instanceof HttpError) {
    return translateErrorBody(error.body);
  }
  return i18next.t(error instanceof NetworkError ? 'errors.network' : 'errors.unknown');
}
