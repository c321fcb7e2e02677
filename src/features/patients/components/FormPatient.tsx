import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/forms/PickerField';
import { useOverlay } from '@/components/overlays/OverlayProvider';
import { Avatar } from '@/components/ui/Avatar';

import { PatientPickerSheet } from './PatientPickerSheet';
import { type Patient, usePatientsById } from '../queries';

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
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const patientsById = usePatientsById();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: !isOptional && t('picker.required') },
  });
  const [newPatientId, setNewPatientId] = useState('');
  const selectedPatient = patientsById.get(field.value);
  const newPatient = patientsById.get(newPatientId);

  function selectPatient(patient: Patient | undefined): void {
    if (patient) {
      field.onChange(patient.id);
      onSelect?.(patient);
    }
  }

  const selectNewPatient = useEffectEvent(() => selectPatient(newPatient));
  useEffect(() => selectNewPatient(), [newPatient?.id]);

  function openPatientForm(searchText: string): void {
    const patientId = randomUUID();
    setNewPatientId(patientId);
    navigation.navigate('NewPatient', { patientId, name: /\d/.test(searchText) ? '' : searchText });
  }

  async function openPicker(): Promise<void> {
    const patient = await openOverlay<Patient>((close) => (
      <PatientPickerSheet
        onSelect={close}
        onDismiss={close}
        onCreate={(searchText) => {
          close();
          openPatientForm(searchText);
        }}
        onClear={
          isOptional && selectedPatient
            ? () => {
                close();
                field.onChange('');
              }
            : undefined
        }
      />
    ));
    selectPatient(patient);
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
