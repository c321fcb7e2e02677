import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Typography } from '@/components/ui/Typography';
import type { Patient } from '@/features/patients/queries';
import { useIsPendingSync } from '@/sync/useOutbox';

import type { PatientDocument } from '../../queries';
import type { DocumentActions } from '../../useDocumentActions';

const MAIN_ACTIONS = {
  draft: { name: 'sendLink', labelKey: 'actions.signAndSend', icon: 'paper-plane-outline' },
  sent: { name: 'sendLink', labelKey: 'actions.sendAgain', icon: 'paper-plane-outline' },
  signed: { name: 'sharePdf', labelKey: 'actions.sharePdf', icon: 'share-outline' },
  declined: { name: 'duplicateDocument', labelKey: 'actions.duplicate', icon: 'copy-outline' },
} as const;

type DocumentFooterProps = { document: PatientDocument; patient: Patient; actions: DocumentActions };

export function DocumentFooter({ document, patient, actions }: DocumentFooterProps): ReactNode {
  const { t } = useTranslation('documents');
  // Sending freezes the server's text, so it must wait for an edit that is still in the outbox.
  const isPendingSync = useIsPendingSync(document.id);
  const { name, labelKey, icon } = MAIN_ACTIONS[document.state];
  const blank = document.unfilled_blank;
  const sendsEmail = document.is_mail_available && patient.email !== '';
  return (
    <ScreenFooter>
      {blank !== null && (
        <Banner
          tone="warning"
          message={t('errors.document_has_blank', { blank })}
          onPress={actions.editDraft}
        />
      )}
      {blank === null && document.state === 'draft' && (
        <Typography variant="secondary" isCentered>
          {t(sendsEmail ? 'preview.noticeWithEmail' : 'preview.notice', { address: patient.email })}
        </Typography>
      )}
      <ActionButton
        icon={icon}
        label={t(labelKey)}
        isBusy={actions[name].isRunning}
        isDisabled={isPendingSync || blank !== null}
        onPress={actions[name].run}
      />
    </ScreenFooter>
  );
}
