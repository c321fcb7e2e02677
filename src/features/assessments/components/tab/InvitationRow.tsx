import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerAction } from '@/components/data/useServerAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Chip } from '@/components/ui/Chip';
import { useLinkDescription } from '@/features/patient-links/useLinkDescription';
import type { Patient } from '@/features/patients/queries';

import { AssessmentRow } from './AssessmentRow';
import type { AssessmentInvitation, Scale } from '../../queries';
import { useInvitationSending } from '../../useInvitationSending';

type InvitationRowProps = { invitation: AssessmentInvitation; scale: Scale; patient: Patient };

export function InvitationRow({ invitation, scale, patient }: InvitationRowProps): ReactNode {
  const { t } = useTranslation('assessments');
  const { askQuestion } = useDialogs();
  const { detail, ...chipProps } = useLinkDescription(invitation.link);
  const sending = useInvitationSending(patient);
  const cancellation = useServerAction(
    (api) => api.DELETE('/assessments/invitations/{id}', { params: { path: { id: invitation.id } } }),
    ['assessments'],
  );

  async function offerActions(): Promise<void> {
    const action = await askQuestion({
      title: t('invitation.title', { scale: scale.short_name }),
      message: t('invitation.message'),
      answers: [
        { value: 'resend', label: t('invitation.resend') },
        { value: 'cancel', label: t('invitation.cancel'), variant: 'danger' },
      ],
    });
    if (action === 'resend') {
      sending.run(scale.id);
    } else if (action === 'cancel') {
      cancellation.run();
    }
  }

  return (
    <AssessmentRow
      title={scale.short_name}
      subtitle={detail}
      chip={<Chip {...chipProps} />}
      onPress={offerActions}
    />
  );
}
