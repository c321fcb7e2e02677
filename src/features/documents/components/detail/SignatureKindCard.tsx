import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { certificateQuery } from '@/features/certificates/queries';
import { useServerQuery } from '@/sync/useServerQuery';

import type { PatientDocument } from '../../queries';

/** The kind of signature that the final PDF has or, until it exists, will have. */
export function SignatureKindCard({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const isFinal = document.has_final_pdf;
  const certificateState = useServerQuery(certificateQuery, undefined, { isEnabled: !isFinal }).data?.state;

  if (!isFinal && (document.state === 'declined' || certificateState === undefined)) {
    return null;
  }
  const isQualified = isFinal ? document.has_pades_signature : certificateState === 'valid';
  const kind = isQualified ? 'qualified' : 'simple';
  return (
    <Card label={t('signatureKind.label')} gap="xs">
      <Row gap="sm">
        <Icon
          name={isQualified ? 'shield-checkmark' : 'create-outline'}
          color={isQualified ? 'success' : 'text'}
        />
        <Typography variant="rowTitle">{t(`signatureKind.${kind}.title`)}</Typography>
      </Row>
      <Typography variant="secondary">{t(`signatureKind.${kind}.description`)}</Typography>
      {!isFinal && certificateState === 'missing' && (
        <ActionButton
          variant="link"
          label={t('signatureKind.addCertificate')}
          onPress={() => navigation.navigate('Certificate')}
        />
      )}
      {!isFinal && certificateState === 'expired' && (
        <Banner
          tone="warning"
          message={t('signatureKind.certificateExpired')}
          onPress={() => navigation.navigate('Certificate')}
        />
      )}
    </Card>
  );
}
