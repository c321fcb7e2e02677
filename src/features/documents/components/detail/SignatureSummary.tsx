import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { certificateQuery } from '@/features/certificates/queries';
import { useServerQuery } from '@/sync/useServerQuery';

import { AnswerRow } from './AnswerRow';
import { DeliveryRow } from './DeliveryRow';
import { getSignatureKind, SignatureKindRow } from './SignatureKindRow';
import type { PatientDocument } from '../../queries';

/** The signer's answer, the state of the link, and the kind of the psychologist's signature. */
export function SignatureSummary({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation('documents');
  const { state, link, is_recording_authorized: isRecordingAuthorized } = document;
  const certificate = useServerQuery(certificateQuery, undefined, {
    isEnabled: !document.has_final_pdf,
  }).data;
  const signatureKind = getSignatureKind(document, certificate?.state);
  const answeredAt = document.signed_at ?? document.declined_at;

  if (state === 'draft' && !signatureKind) {
    return null;
  }
  return (
    <RowGroup>
      {answeredAt !== null && <AnswerRow document={document} answeredAt={answeredAt} />}
      {state === 'signed' && document.has_recording_clause && (
        <ListRow
          title={t(isRecordingAuthorized ? 'recording.authorized' : 'recording.notAuthorized')}
          leading={
            <IconAvatar
              icon={isRecordingAuthorized ? 'mic-outline' : 'mic-off-outline'}
              tone={isRecordingAuthorized ? 'success' : 'warning'}
            />
          }
        />
      )}
      {link && (state === 'sent' || link.state === 'open') && <DeliveryRow document={document} link={link} />}
      {signatureKind && <SignatureKindRow kind={signatureKind} isFinal={document.has_final_pdf} />}
    </RowGroup>
  );
}
