import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ApiClient, readFile } from '@/api/client';
import { PdfExportButtons } from '@/components/data/PdfExportButtons';
import { SyncBanner } from '@/components/data/SyncBanner';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSwitch } from '@/components/forms/FormChoices';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconAvatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import type { SharedFile } from '@/services/sharing';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import { addMonths, getMonth, getMonthRange } from '@/utils/plainDates';

const SECTION_ICONS = {
  anamnesis: 'clipboard-outline',
  formulation: 'git-network-outline',
  notes: 'create-outline',
  documents: 'document-text-outline',
  transcripts: 'mic-outline',
  assessments: 'pulse',
} as const;
const DEFAULT_PERIOD_MONTH_COUNT = 6;

type Section = keyof typeof SECTION_ICONS;

const RECORD_SECTIONS: Section[] = ['anamnesis', 'formulation', 'notes', 'documents'];

export function ExportRecordScreen({
  navigation,
  route: { params },
}: ScreenProps<'ExportRecord'>): ReactNode {
  const { t } = useTranslation('records');
  const name = usePatient(params.patientId).data?.name;
  const account = useAccount();
  const restrictedSections: Section[] =
    account.plan === 'performance' ? ['transcripts', 'assessments'] : ['transcripts'];
  const { currentDate } = useAccountCalendar();
  const { control, getValues } = useForm({
    defaultValues: {
      sections: {
        anamnesis: true,
        formulation: true,
        notes: true,
        documents: true,
        transcripts: false,
        assessments: false,
      },
      hasPeriod: false,
      period: {
        start_date: getMonthRange(addMonths(getMonth(currentDate), -DEFAULT_PERIOD_MONTH_COUNT)).startDate,
        end_date: currentDate,
      },
    },
  });
  const [sections, hasPeriod] = useWatch({ control, name: ['sections', 'hasPeriod'] });
  const limitsNotes = sections.notes && hasPeriod;
  const isAvailable = (section: Section): boolean => section !== 'transcripts' || sections.notes;
  const selectedSections = [...RECORD_SECTIONS, ...restrictedSections].filter(
    (section) => sections[section] && isAvailable(section),
  );

  function renderSwitch(section: Section): ReactNode {
    return (
      <FormSwitch
        key={section}
        control={control}
        name={`sections.${section}`}
        label={t(`export.sections.${section}`)}
        isDisabled={!isAvailable(section)}
        leading={<IconAvatar icon={SECTION_ICONS[section]} />}
      />
    );
  }

  function fetchPdf(api: ApiClient): Promise<SharedFile> {
    const body = {
      id: randomUUID(),
      patient: params.patientId,
      sections: selectedSections,
      note_period: limitsNotes ? getValues('period') : undefined,
    };
    return readFile(
      api.POST('/record-exports', { body, parseAs: 'arrayBuffer' }),
      t('export.fileName', { name }),
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} exit="back" />
      <ScreenContent>
        <SyncBanner />
        <Typography color="textSecondary">{t('export.introduction', { name })}</Typography>
        {account.reg_number === '' && (
          <Banner
            tone="warning"
            message={t('export.missingCrp')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
        <RowGroup label={t('export.sectionsLabel')}>{RECORD_SECTIONS.map(renderSwitch)}</RowGroup>
        <RowGroup label={t('export.restrictedLabel')}>{restrictedSections.map(renderSwitch)}</RowGroup>
        {selectedSections.some((section) => restrictedSections.includes(section)) && (
          <Banner tone="warning" icon="eye-off-outline" message={t('export.restrictedWarning')} />
        )}
        {sections.notes && (
          <RowGroup>
            <FormSwitch
              control={control}
              name="hasPeriod"
              label={t('export.period')}
              leading={<IconAvatar icon="calendar-clear-outline" />}
            />
          </RowGroup>
        )}
        {limitsNotes && (
          <FieldRow minWidths={[200, 200]}>
            <FormDateTime
              control={control}
              name="period.start_date"
              mode="date"
              label={t('export.startDate')}
            />
            <FormDateTime control={control} name="period.end_date" mode="date" label={t('export.endDate')} />
          </FieldRow>
        )}
      </ScreenContent>
      <ScreenFooter>
        <PdfExportButtons fetchPdf={fetchPdf} isDisabled={selectedSections.length === 0} />
      </ScreenFooter>
    </Screen>
  );
}
