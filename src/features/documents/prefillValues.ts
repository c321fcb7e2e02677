import type { Schemas } from '@/api/client';
import { convertDecimalToInput, convertInputToDecimal } from '@/utils/money';
import type { PlainDate } from '@/utils/plainDates';

import type { PrefillForm } from './queries';

type Inputs = Required<Omit<Schemas['PrefillInputsRequest'], 'patient' | 'template'>>;

export type InputName = keyof Inputs;
/** The inputs as the form's fields hold them: a number is text. */
export type PrefillValues = { [Name in InputName]: Inputs[Name] extends number ? string : Inputs[Name] };

const DEFAULT_DURATION_MINUTES = 50;
const DEFAULT_VALIDITY_DAYS = 30;

export function buildPrefillValues(form: PrefillForm, currentDate: PlainDate): PrefillValues {
  return {
    patient_cpf: '',
    guardian_cpf: '',
    psychologist_cpf: '',
    reg_number: '',
    address: form.address ?? '',
    city: form.city ?? '',
    fee: convertDecimalToInput(form.fee),
    frequency: form.frequency ?? 'weekly',
    duration_minutes: String(form.duration_minutes ?? DEFAULT_DURATION_MINUTES),
    modality: form.modality ?? 'in_person',
    start_date: form.last_attended_date ?? currentDate,
    end_date: form.last_attended_date ?? currentDate,
    purpose: '',
    requester: form.requester ?? '',
    condition: '',
    validity_days: String(DEFAULT_VALIDITY_DAYS),
  };
}

/** Returns the inputs among `inputNames` that have a value. */
export function convertToInputs(values: PrefillValues, inputNames: InputName[]): Partial<Inputs> {
  const inputs: Inputs = {
    ...values,
    fee: convertInputToDecimal(values.fee),
    duration_minutes: Number(values.duration_minutes),
    validity_days: Number(values.validity_days),
  };
  return Object.fromEntries(inputNames.filter((name) => values[name]).map((name) => [name, inputs[name]]));
}
