import type { Schemas } from '@/api/client';
import type { Detail } from '@/components/ui/DetailList';
import { i18next } from '@/i18n';
import { formatCpf } from '@/utils/cpf';
import { formatDate } from '@/utils/dateFormatting';
import { convertDecimalToInput } from '@/utils/money';
import { formatPhone } from '@/utils/phone';

import type { ColumnField } from './requests';

const t = i18next.getFixedT(null, 'patientImport');

const VALUE_KINDS: Partial<Record<ColumnField, 'phone' | 'date' | 'email' | 'cpf' | 'price'>> = {
  phone: 'phone',
  guardian_phone: 'phone',
  birth_date: 'date',
  email: 'email',
  cpf: 'cpf',
  guardian_cpf: 'cpf',
  default_price: 'price',
};

export function describeCellError({ field, problem, excerpt }: Schemas['ImportCellError']): string {
  const cause =
    problem === 'invalid'
      ? t(`invalidValues.${VALUE_KINDS[field] ?? 'text'}`, { excerpt })
      : t(`problems.${problem}`, { excerpt });
  return `${t(`fields.${field}`)}: ${cause}`;
}

export function describeDuplicate({ name, row_number: number }: Schemas['ImportDuplicate']): string {
  return number === null ? t('row.existingPatient', { name }) : t('row.repeatedRow', { number });
}

export function listPatientDetails(patient: Schemas['ImportedPatient']): Detail[] {
  return [
    { label: t('fields.phone'), value: formatPhone(patient.phone) },
    { label: t('fields.birth_date'), value: patient.birth_date && formatDate(patient.birth_date, 'long') },
    { label: t('fields.email'), value: patient.email },
    { label: t('fields.cpf'), value: formatCpf(patient.cpf) },
    { label: t('fields.default_price'), value: convertDecimalToInput(patient.default_price) },
    { label: t('fields.guardian_name'), value: patient.guardian_name },
    { label: t('fields.guardian_phone'), value: formatPhone(patient.guardian_phone) },
    { label: t('fields.guardian_cpf'), value: formatCpf(patient.guardian_cpf) },
    { label: t('fields.notes'), value: patient.notes },
  ];
}
