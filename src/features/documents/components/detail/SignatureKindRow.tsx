import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import type { Certificate } from '@/features/certificates/queries';

import type { PatientDocument } from '../../queries';

const KIND_ICONS = {
  qualified: { icon: 'shield-checkmark-outline', tone: 'success' },
  simple: { icon: 'create-outline', tone: 'neutral' },
  simpleAfterExpiry: { icon: 'alert-circle-outline', tone: 'warning' },
} as const;
const KINDS_BY_CERTIFICATE_STATE = {
  valid: 'qualified',
  missing: 'simple',
  expired: 'simpleAfterExpiry',
} as const;

type SignatureKind = keyof typeof KIND_ICONS;

/** The kind of signature that the final PDF has or, until it exists, will have. */
export function getSignatureKind(
  document: PatientDocument,
  certificateState: Certificate['state'] | undefined,
): SignatureKind | undefined {
  if (document.has_final_pdf) {
    return document.has_pades_signature ? 'qualified' : 'simple';
  }
  return certificateState && document.state !== 'declined'
    ? KINDS_BY_CERTIFICATE_STATE[certificateState]
    : undefined;
}

export function SignatureKindRow({ kind, isFinal }: { kind: SignatureKind; isFinal: boolean }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`signatureKind.${kind}.title`)}
      subtitle={t(`signatureKind.${kind}.description`)}
      leading={<IconAvatar {...KIND_ICONS[kind]} />}
      onPress={isFinal || kind === 'qualified' ? undefined : () => navigation.navigate('Certificate')}
    />
  );
}
