import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import type { Patient } from '@/features/patients/queries';
import { useCurrentLanguage } from '@/i18n';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { getFirstName, joinDetails } from '@/utils/text';

import { type RiskFlag, riskFlagDetailQuery } from '../queries';

type RiskFlagSheetProps = {
  flags: RiskFlag[];
  patient: Patient;
  onAcknowledge: () => void;
  onDismiss: () => void;
};

function RiskAnswerCards({ flagId }: { flagId: string }): ReactNode {
  const { t } = useTranslation('assessments');
  const { formatInstant } = useAccountCalendar();
  const language = useCurrentLanguage();
  const { data: flag, error } = useServerQuery(riskFlagDetailQuery, { id: flagId, language });
  if (!flag) {
    return error ? (
      <Banner tone="danger" icon="flag" message={t('risk.detailUnavailable')} />
    ) : (
      <Skeleton rowCount={1} />
    );
  }
  return flag.risk_answers.map((answer) => (
    <Card key={answer.item_text} label={joinDetails(flag.scale_name, formatInstant(flag.taken_at))}>
      <Typography>{answer.item_text}</Typography>
      <Typography variant="heading" color="danger">
        {answer.option_text}
      </Typography>
    </Card>
  ));
}

export function RiskFlagSheet({ flags, patient, onAcknowledge, onDismiss }: RiskFlagSheetProps): ReactNode {
  const { t } = useTranslation('assessments');
  return (
    <BottomSheet title={t('risk.title')} onDismiss={onDismiss}>
      {flags.map(({ id }) => (
        <RiskAnswerCards key={id} flagId={id} />
      ))}
      <Typography color="textSecondary">
        {t('risk.guidance', { name: getFirstName(patient.name) })}
      </Typography>
      <ActionButton
        variant="secondary"
        icon="call-outline"
        label={t('risk.call', { name: getFirstName(patient.guardian_name || patient.name) })}
        onPress={() => Linking.openURL(`tel:${patient.guardian_phone || patient.phone}`)}
      />
      <ActionButton icon="checkmark" label={t('risk.acknowledge')} onPress={onAcknowledge} />
    </BottomSheet>
  );
}
