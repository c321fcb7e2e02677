import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/forms/PickerField';
import { Avatar } from '@/components/ui/Avatar';

import { type Patient, usePatientsById } from '../queries';
import { usePatientPicker } from '../usePatientPicker';

type FormPatientProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  isOptional?: boolean;
  onSelect?: (patient: Patient) => void;
};

/** Holds a patient's id, or the empty string. A patient who is created from its sheet is selected. */
export function FormPatient<Values extends FieldValues>({
  control,
  name,
  isOptional,
  onSelect,
}: FormPatientProps<Values>): ReactNode {
  const { t } = useTranslation('patients');
  const openPatientPicker = usePatientPicker();
  const patientsById = usePatientsById();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: !isOptional && t('picker.required') },
  });
  const selectedPatient = patientsById.get(field.value);

  function openPicker(): Promise<void> {
    return openPatientPicker({
      onSelect: (patient) => {
        field.onChange(patient.id);
        onSelect?.(patient);
      },
      onClear: isOptional && selectedPatient ? () => field.onChange('') : undefined,
    });
  }

  return (
    <PickerField
      label={t('patient')}
      isOptional={isOptional}
      valueText={selectedPatient?.name}
      errorMessage={fieldState.error?.message}
      leading={selectedPatient && <Avatar name={selectedPatient.name} size={30} />}
      hasChevron
      onPress={openPicker}
    />
  );
}
