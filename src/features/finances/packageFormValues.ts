import type { Schemas } from '@/api/client';
import { convertDecimalToInput, convertInputToDecimal, convertToCents, formatCents } from '@/utils/money';
import type { PlainDate } from '@/utils/plainDates';

import { MAX_SESSION_COUNT } from './packages';

const DEFAULT_SESSION_COUNT = 4;

type PackageFields = Required<Omit<Schemas['PackageRequest'], 'id'>>;

export type PackageFormValues = Omit<PackageFields, 'session_count' | 'used_session_count'> & {
  session_count: string;
  used_session_count: string;
};

export function convertToFormValues(
  fields: Partial<PackageFields>,
  currentDate: PlainDate,
): PackageFormValues {
  return {
    patient: fields.patient ?? '',
    session_count: String(fields.session_count ?? DEFAULT_SESSION_COUNT),
    used_session_count: String(fields.used_session_count ?? 0),
    total_amount: convertDecimalToInput(fields.total_amount),
    installment_count: fields.installment_count ?? 1,
    first_due_date: fields.first_due_date ?? currentDate,
    method: fields.method ?? 'pix',
  };
}

export function convertToPackageFields(values: PackageFormValues): PackageFields {
  return {
    ...values,
    session_count: Number(values.session_count),
    used_session_count: Number(values.used_session_count),
    total_amount: convertInputToDecimal(values.total_amount),
  };
}

export function isValidSessionCount(sessionCount: number): boolean {
  return sessionCount >= 1 && sessionCount <= MAX_SESSION_COUNT;
}

/** Returns the input text for `sessionCount` sessions at `sessionPrice`, or the empty string. */
export function suggestTotal(sessionPrice: string | null | undefined, sessionCount: number): string {
  return sessionPrice && isValidSessionCount(sessionCount)
    ? formatCents(convertToCents(sessionPrice) * sessionCount)
    : '';
}
