import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/api/client';
import { type ServerAction, useServerAction } from '@/components/data/useServerAction';
import { useToast } from '@/components/overlays/ToastProvider';
import { type ListOption, useDialogs } from '@/components/overlays/useDialogs';
import type { Patient } from '@/features/patients/queries';
import { useServices } from '@/services/Services';
import { useServerQuery } from '@/sync/useServerQuery';
import { playCommitHaptic } from '@/utils/haptics';
import { formatPhone } from '@/utils/phone';
import { getFirstName } from '@/utils/text';

import { whatsAppAvailabilityQuery } from './queries';

type LinkSendingOptions<Arguments extends unknown[]> = {
  patient: Patient;
  /** Selects the wording of the shared message, and is refetched afterwards. */
  resource: 'anamneses' | 'assessments' | 'documents';
  /** Calls the feature's endpoint. A replayed request has no `url`, since the server keeps only its digest. */
  issueLink: (
    api: ApiClient,
    sendsOnWhatsApp: boolean,
    ...args: Arguments
  ) => Promise<{ url: string | null }>;
  /** Runs once the link exists, and not if the question was dismissed. */
  onSent?: () => void;
};

/** Returns an action that asks "WhatsApp or share sheet", issues the link and delivers it. */
export function useLinkSending<Arguments extends unknown[] = []>({
  patient,
  resource,
  issueLink,
  onSent,
}: LinkSendingOptions<Arguments>): ServerAction<Arguments> {
  const { t } = useTranslation(['patientLinks', 'common']);
  const { selectOption } = useDialogs();
  const { sharing } = useServices();
  const showToast = useToast();
  const isWhatsAppAvailable = useServerQuery(whatsAppAvailabilityQuery).data ?? true;
  const name = getFirstName(patient.guardian_name || patient.name);

  const whatsAppOption: ListOption<boolean> = {
    value: true,
    icon: 'logo-whatsapp',
    tone: 'success',
    label: t('whatsApp'),
    description: t('recipient', { name, phone: formatPhone(patient.guardian_phone || patient.phone) }),
  };
  const shareOption: ListOption<boolean> = {
    value: false,
    icon: 'share-outline',
    label: t('share'),
    description: t(isWhatsAppAvailable ? 'shareHint' : 'common:errors.whatsapp_unavailable'),
  };

  return useServerAction(
    async (api, ...args: Arguments) => {
      const sendsOnWhatsApp = await selectOption({
        title: t('question'),
        options: isWhatsAppAvailable ? [whatsAppOption, shareOption] : [shareOption],
      });
      if (sendsOnWhatsApp === undefined) {
        return;
      }
      const { url } = await issueLink(api, sendsOnWhatsApp, ...args);
      playCommitHaptic();
      if (sendsOnWhatsApp) {
        showToast({ message: t('queued', { name }) });
      } else if (url) {
        await sharing.shareText(t(`messages.${resource}`, { name, url }));
      }
      onSent?.();
    },
    [resource],
  );
}
