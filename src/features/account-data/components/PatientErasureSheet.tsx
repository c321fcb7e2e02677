import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Patient } from '@/features/patients/queries';
import { useServerQuery } from '@/sync/useServerQuery';
import { getFirstName } from '@/utils/text';

import { currentExportQuery } from '../queries';

type PatientErasureSheetProps = { patient: Patient; onClose: (isConfirmed?: boolean) => void };

export function PatientErasureSheet({ patient, onClose }: PatientErasureSheetProps): ReactNode {
  const { t } = useTranslation('accountData');
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const hasExport = Boolean(useServerQuery(currentExportQuery).data?.export);
  return (
    <BottomSheet title={t('erasure.title', { name: getFirstName(patient.name) })} onDismiss={onClose}>
      <Banner tone="warning" icon="library-outline" message={t('erasure.retention')} />
      <RowGroup>
        <InfoRow
          icon="trash-outline"
          tone="danger"
          title={t('erasure.erased.title')}
          text={t('erasure.erased.text')}
        />
        <InfoRow icon="receipt-outline" title={t('erasure.kept.title')} text={t('erasure.kept.text')} />
      </RowGroup>
      {hasExport && <Banner tone="neutral" icon="download-outline" message={t('erasure.exportNote')} />}
      <SwitchRow label={t('erasure.acknowledge')} value={isAcknowledged} onChange={setIsAcknowledged} />
      <ActionButton
        variant="danger"
        label={t('erasure.confirm')}
        isDisabled={!isAcknowledged}
        onPress={() => onClose(true)}
      />
    </BottomSheet>
  );
}
