import type { Schemas } from '@/api/client';
import { formatCpf } from '@/utils/cpf';
import { convertDecimalToInput, convertInputToDecimal } from '@/utils/money';
import { formatPhone, parsePhone } from '@/utils/phone';
import { extractDigits, splitWords } from '@/utils/text';

export const PATIENT_TEXT_FIELDS = [
  'name',
  'birth_date',
  'phone',
  'email',
  'cpf',
  'default_price',
  'guardian_name',
  'guardian_phone',
  'guardian_cpf',
  'payer_name',
  'payer_cpf',
  'notes',
] as const;

export type PatientFormValues = Record<(typeof PATIENT_TEXT_FIELDS)[number], string> & {
  reminders_enabled: boolean;
};

export function convertToFormValues(patient: Schemas['PatchedPatientRequest']): PatientFormValues {
  return {
    name: patient.name ?? '',
    birth_date: patient.birth_date ?? '',
    phone: formatPhone(patient.phone ?? ''),
    email: patient.email ?? '',
    cpf: formatCpf(patient.cpf ?? ''),
    default_price: convertDecimalToInput(patient.default_price),
    reminders_enabled: patient.reminders_enabled ?? true,
    guardian_name: patient.guardian_name ?? '',
    guardian_phone: formatPhone(patient.guardian_phone ?? ''),
    guardian_cpf: formatCpf(patient.guardian_cpf ?? ''),
    payer_name: patient.payer_name ?? '',
    payer_cpf: formatCpf(patient.payer_cpf ?? ''),
    notes: patient.notes ?? '',
  };
}

export function convertToPatientFields(values: PatientFormValues): Omit<Schemas['PatientRequest'], 'id'> {
  return {
    name: splitWords(values.name).join(' '),
    birth_date: values.birth_date || null,
    phone: parsePhone(values.phone || values.guardian_phone) ?? '',
    email: values.email,
    cpf: extractDigits(values.cpf),
    default_price: values.default_price ? convertInputToDecimal(values.default_price) : null,
    reminders_enabled: values.reminders_enabled,
    guardian_name: values.guardian_name.trim(),
    guardian_phone: parsePhone(values.guardian_phone) ?? '',
    guardian_cpf: extractDigits(values.guardian_cpf),
    payer_name: values.payer_name.trim(),
    payer_cpf: extractDigits(values.payer_cpf),
    notes: values.notes.trim(),
  };
}
