import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { RadioCard } from '@/components/ui/RadioCard';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { type Patient, usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { getFirstName, joinDetails } from '@/utils/text';

import { ScaleCredit } from '../components/ScaleCredit';
import { type Scale, useScales } from '../queries';
import { useInvitationSending } from '../useInvitationSending';

type ScalePickerProps = {
  patient: Patient;
  scales: Scale[];
  onStartInPerson: (scaleId: string) => void;
  onLinkSent: () => void;
};

function ScalePicker({ patient, scales, onStartInPerson, onLinkSent }: ScalePickerProps): ReactNode {
  const { t } = useTranslation('assessments');
  const [selectedScale, setSelectedScale] = useState(scales[0]);
  const sending = useInvitationSending(patient, onLinkSent);
  return (
    <Screen glow="warm">
      <ScreenHeader title={t('picker.title')} exit="close" />
      <ScreenContent>
        <Banner tone="info" icon="information-circle-outline" message={t('noDiagnosis')} />
        <Column role="radiogroup" aria-label={t('picker.scales')} gap="sm">
          {scales.map((scale) => (
            <RadioCard
              key={scale.id}
              isSelected={scale.id === selectedScale?.id}
              onSelect={() => setSelectedScale(scale)}
            >
              <Typography variant="rowTitle">{joinDetails(scale.short_name, scale.topic)}</Typography>
              <Typography variant="secondary">
                {t('picker.length', {
                  count: scale.items.filter((item) => item.is_scored).length,
                  minutes: scale.duration_minutes,
                })}
              </Typography>
            </RadioCard>
          ))}
        </Column>
        {patient.guardian_name !== '' && (
          <Banner
            tone="warning"
            icon="people-outline"
            message={t('picker.guardian', { name: getFirstName(patient.guardian_name) })}
          />
        )}
        {selectedScale && <ScaleCredit scale={selectedScale} />}
      </ScreenContent>
      {selectedScale && (
        <ScreenFooter>
          <ActionButton
            icon="link-outline"
            label={t('picker.sendLink')}
            isBusy={sending.isRunning}
            onPress={() => sending.run(selectedScale.id)}
          />
          <ActionButton
            variant="secondary"
            icon="phone-portrait-outline"
            label={t('picker.inPerson')}
            isDisabled={sending.isRunning}
            onPress={() => onStartInPerson(selectedScale.id)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function ScalePickerScreen({ navigation, route: { params } }: ScreenProps<'ScalePicker'>): ReactNode {
  const patientQuery = usePatient(params.patientId);
  const scalesQuery = useScales();
  if (!patientQuery.data || !scalesQuery.data) {
    return <FallbackScreen query={patientQuery.data ? scalesQuery : patientQuery} />;
  }
  return (
    <ScalePicker
      patient={patientQuery.data}
      scales={scalesQuery.data}
      onStartInPerson={(scaleId) => navigation.replace('InPersonAssessment', { ...params, scaleId })}
      onLinkSent={() => navigation.goBack()}
    />
  );
}
