import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { type ApiClient, readBody, readFile } from '@/api/client';
import { usePdfExport } from '@/components/data/usePdfExport';
import { type ServerAction, useServerAction } from '@/components/data/useServerAction';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useLinkSending } from '@/features/patient-links/useLinkSending';
import type { Patient } from '@/features/patients/queries';
import { useOutbox } from '@/sync/useOutbox';

import type { PatientDocument } from './queries';
import { deleteDraftWrite } from './writes';

export type DocumentActions = Record<
  'sendLink' | 'revokeLink' | 'duplicateDocument' | 'sharePdf' | 'printPdf',
  ServerAction<[]>
> & { editDraft: () => void; deleteDraft: () => Promise<void> };

export function useDocumentActions(document: PatientDocument, patient: Patient): DocumentActions {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useNavigation();
  const outbox = useOutbox();
  const showToast = useToast();
  const { askConfirmation } = useDialogs();
  const params = { path: { id: document.id } };

  const { share: sharePdf, print: printPdf } = usePdfExport((api) =>
    readFile(
      api.GET('/documents/{id}/pdf', { params, parseAs: 'arrayBuffer' }),
      `${document.content.title} - ${patient.name}.pdf`,
    ),
  );

  const sendLink = useLinkSending({
    patient,
    resource: 'documents',
    issueLink: (api, sendsOnWhatsApp) => {
      const path = document.state === 'signed' ? '/documents/{id}/send-copy' : '/documents/{id}/send';
      const body = { request_id: randomUUID(), sends_on_whatsapp: sendsOnWhatsApp };
      return readBody(api.POST(path, { params, body }));
    },
  });

  async function offerRevocation(api: ApiClient, message: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('revocation.title'),
      message,
      confirmLabel: t('actions.revokeLink'),
      cancelLabel: t('revocation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.POST('/documents/{id}/revoke-link', { params });
    }
  }

  const revokeLink = useServerAction((api) => offerRevocation(api, t('revocation.message')), ['documents']);

  const duplicateDocument = useServerAction(
    async (api) => {
      if (document.state === 'sent' && document.link?.state === 'open') {
        await offerRevocation(api, t('revocation.previousVersion'));
      }
      const { template, body, has_recording_clause } = document;
      const id = randomUUID();
      await api.POST('/documents', {
        body: { id, patient: patient.id, template, body, has_recording_clause },
      });
      navigation.navigate('EditDocument', { documentId: id });
    },
    ['documents'],
  );

  function editDraft(): void {
    navigation.navigate('EditDocument', { documentId: document.id });
  }

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.queueWrite(deleteDraftWrite, { documentId: document.id, patientId: patient.id });
      navigation.goBack();
      showToast({ message: t('deletion.done') });
    }
  }

  return { sendLink, revokeLink, duplicateDocument, sharePdf, printPdf, editDraft, deleteDraft };
}
