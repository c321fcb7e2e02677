import { randomUUID } from 'expo-crypto';

import { readBody } from '@/api/client';
import type { ServerAction } from '@/components/data/useServerAction';
import { useLinkSending } from '@/features/patient-links/useLinkSending';
import type { Patient } from '@/features/patients/queries';

export function useInvitationSending(patient: Patient, onSent?: () => void): ServerAction<[scaleId: string]> {
  return useLinkSending({
    patient,
    resource: 'assessments',
    issueLink: (api, sendsOnWhatsApp, scaleId: string) =>
      readBody(
        api.POST('/assessments/invitations', {
          body: {
            id: randomUUID(),
            patient: patient.id,
            scale_id: scaleId,
            sends_on_whatsapp: sendsOnWhatsApp,
          },
        }),
      ),
    onSent,
  });
}
