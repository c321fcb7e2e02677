import { useIsFocused, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import { useOverlay } from '@/components/overlays/OverlayProvider';

import { PatientPickerSheet } from './components/PatientPickerSheet';
import { type Patient, usePatientsById } from './queries';

type PatientPickerOptions = { onSelect: (patient: Patient) => void; onClear?: () => void };

/** Returns a function that opens the picker. A patient who is created from it is selected on the return. */
export function usePatientPicker(): (options: PatientPickerOptions) => Promise<void> {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openOverlay = useOverlay();
  const patientsById = usePatientsById();
  const pendingCreation = useRef<{ patientId: string } & PatientPickerOptions>(undefined);

  useEffect(() => {
    const creation = pendingCreation.current;
    const createdPatient = creation && patientsById.get(creation.patientId);
    if (createdPatient && isFocused) {
      pendingCreation.current = undefined;
      creation.onSelect(createdPatient);
    }
  }, [isFocused, patientsById]);

  return async ({ onSelect, onClear }) => {
    const patient = await openOverlay<Patient>((close) => (
      <PatientPickerSheet
        onSelect={close}
        onDismiss={close}
        onCreate={(searchText) => {
          const patientId = randomUUID();
          close();
          pendingCreation.current = { patientId, onSelect };
          navigation.navigate('NewPatient', { patientId, name: /\d/.test(searchText) ? '' : searchText });
        }}
        onClear={
          onClear &&
          (() => {
            close();
            onClear();
          })
        }
      />
    ));
    if (patient) {
      onSelect(patient);
    }
  };
}
