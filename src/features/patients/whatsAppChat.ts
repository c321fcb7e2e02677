import { Linking } from 'react-native';

import { extractDigits } from '@/utils/text';

import type { Patient } from './queries';

/** Opens the user's own WhatsApp chat with the patient's guardian, or else with the patient. */
export function openWhatsAppChat(patient: Patient): void {
  void Linking.openURL(`https://wa.me/${extractDigits(patient.guardian_phone || patient.phone)}`);
}
