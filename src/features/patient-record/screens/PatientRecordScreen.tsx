import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Chip } from '@/components/ui/Chip';
import { CircleButton } from '@/components/ui/CircleButton';
import { PillTabs } from '@/components/ui/PillTabs';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { AssessmentsTab } from '@/features/assessments/components/AssessmentsTab';
import { RiskFlagBanner } from '@/features/assessments/components/RiskFlagBanner';
import { DocumentsTab } from '@/features/documents/components/DocumentsTab';
import { PatientFinancesTab } from '@/features/finances/components/PatientFinancesTab';
import { type Patient, usePatient } from '@/features/patients/queries';
import { openWhatsAppChat } from '@/features/patients/whatsAppChat';
import { AnamnesisTab } from '@/features/records/components/AnamnesisTab';
import { ExportRecordButton } from '@/features/records/components/ExportRecordButton';
import { FormulationTab } from '@/features/records/components/FormulationTab';
import { HistoryTab } from '@/features/records/components/HistoryTab';
import { NotesTab } from '@/features/records/components/NotesTab';
import { useUpcomingSummary } from '@/features/scheduling/useUpcomingSummary';
import type { ScreenProps } from '@/routes';
import type { RecordTabName } from '@/routes/patientRecord';
import { useAccountCalendar } from '@/sync/useAccount';
import { SPACING } from '@/theme';
import { formatDate } from '@/utils/dateFormatting';
import { computeAge } from '@/utils/plainDates';
import { capitalizeText, getFirstName, joinDetails, splitWords } from '@/utils/text';

import { PatientMenuButton } from '../components/PatientMenuButton';

const TAB_COMPONENTS: Record<RecordTabName, ComponentType<{ patient: Patient }>> = {
  notes: NotesTab,
  anamnesis: AnamnesisTab,
  formulation: FormulationTab,
  assessments: AssessmentsTab,
  finances: PatientFinancesTab,
  documents: DocumentsTab,
  history: HistoryTab,
};
const TAB_NAMES = Object.keys(TAB_COMPONENTS) as RecordTabName[];
// A longer name would take several lines from the tabs' content.
const MAX_TITLE_NAME_LENGTH = 26;

function PatientHeading({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation(['patientRecord', 'patients']);
  const { currentDate, toLocal } = useAccountCalendar();
  const nextStart = useUpcomingSummary(patient.id)?.next_start;
  const nextSession = nextStart
    ? t('nextSession', {
        date: formatDate(toLocal(nextStart).date, 'shortDayMonth'),
        time: toLocal(nextStart).time,
      })
    : t('noNextSession');
  return (
    <Column gap="xs" style={styles.heading}>
      <SplitTitle
        text={[getFirstName(patient.name), splitWords(patient.name).slice(1).join(' ')]}
        variant={patient.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
      />
      <Row wraps gap="sm">
        <Typography variant="secondary">
          {capitalizeText(
            joinDetails(
              patient.birth_date && t('patients:age', { count: computeAge(patient.birth_date, currentDate) }),
              nextSession,
            ),
          )}
        </Typography>
        {patient.archived && <Chip tone="neutral" icon="archive-outline" label={t('archive.chip')} />}
        <PendingSyncChip rowId={patient.id} />
      </Row>
      <RiskFlagBanner patient={patient} />
    </Column>
  );
}

export function PatientRecordScreen({ navigation, route }: ScreenProps<'PatientRecord'>): ReactNode {
  const { t } = useTranslation(['patientRecord', 'patients']);
  const { patientId, tab = 'notes' } = route.params;
  const query = usePatient(patientId);
  const patient = query.data;
  const TabComponent = TAB_COMPONENTS[tab];

  if (!patient) {
    return <FallbackScreen query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader exit="back">
        <CircleButton
          icon="logo-whatsapp"
          label={t('patients:openWhatsApp')}
          onPress={() => openWhatsAppChat(patient)}
        />
        <ExportRecordButton patient={patient} />
        <PatientMenuButton patient={patient} />
      </ScreenHeader>
      <PatientHeading patient={patient} />
      <PillTabs
        options={TAB_NAMES.map((name) => ({ value: name, label: t(`tabs.${name}`) }))}
        value={tab}
        onChange={(name) => navigation.setParams({ tab: name })}
      />
      <TabComponent patient={patient} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
