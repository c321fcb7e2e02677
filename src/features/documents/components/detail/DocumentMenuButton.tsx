import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/overlays/MenuButton';

import type { PatientDocument } from '../../queries';
import type { DocumentActions } from '../../useDocumentActions';

type DocumentMenuButtonProps = { document: PatientDocument; actions: DocumentActions };

export function DocumentMenuButton({ document, actions }: DocumentMenuButtonProps): ReactNode {
  const { t } = useTranslation('documents');
  const { state, has_final_pdf: hasFinalPdf } = document;
  return (
    <MenuButton
      title={t(`templates.${document.template}.name`)}
      items={[
        state !== 'signed' && {
          icon: 'share-outline',
          label: t(hasFinalPdf ? 'actions.sharePdf' : 'actions.sharePreview'),
          onPress: actions.sharePdf.run,
        },
        hasFinalPdf && { icon: 'print-outline', label: t('actions.print'), onPress: actions.printPdf.run },
        state === 'signed' && {
          icon: 'paper-plane-outline',
          label: t('actions.sendCopy'),
          onPress: actions.sendLink.run,
        },
        (state === 'sent' || state === 'signed') && {
          icon: 'copy-outline',
          label: t('actions.duplicate'),
          onPress: actions.duplicateDocument.run,
        },
        document.link?.state === 'open' && {
          icon: 'close-circle-outline',
          tone: 'danger',
          label: t('actions.revokeLink'),
          onPress: actions.revokeLink.run,
        },
        state === 'draft' && {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('actions.deleteDraft'),
          onPress: actions.deleteDraft,
        },
      ]}
    />
  );
}
