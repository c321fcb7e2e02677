import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlays/OverlayProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import { Banner } from '@/components/ui/Banner';
import type { Patient } from '@/features/patients/queries';
import { useOutbox } from '@/sync/useOutbox';
import { playCommitHaptic } from '@/utils/haptics';

import { useOpenRiskFlags } from '../queries';
import { acknowledgeRiskFlagWrite } from '../writes';
import { RiskFlagSheet } from './RiskFlagSheet';

/** It shows on every plan, so that a downgrade never hides an open flag. */
export function RiskFlagBanner({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('assessments');
  const openOverlay = useOverlay();
  const outbox = useOutbox();
  const showToast = useToast();
  const flags = useOpenRiskFlags(patient.id);

  // A flag that arrives while the sheet is open is not in `flags`, so it stays open.
  async function reviewFlags(): Promise<void> {
    const isAcknowledged = await openOverlay<boolean>((close) => (
      <RiskFlagSheet flags={flags} patient={patient} onAcknowledge={() => close(true)} onDismiss={close} />
    ));
    if (isAcknowledged) {
      await Promise.all(flags.map((flag) => outbox.queueWrite(acknowledgeRiskFlagWrite, flag)));
      playCommitHaptic();
      showToast({ message: t('risk.acknowledged') });
    }
  }

  return (
    flags.length > 0 && (
      <Banner
        tone="danger"
        icon="flag"
        message={t('risk.banner', { count: flags.length })}
        onPress={reviewFlags}
      />
    )
  );
}
