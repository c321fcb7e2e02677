import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { QueryContent } from '@/components/data/QueryContent';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { type Patient, usePatientsById } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';

import { MonthButtons } from '../components/MonthButtons';
import { ReportActions } from '../components/ReportActions';
import { ReportTotals } from '../components/ReportTotals';
import { formatMonthTitle } from '../entryTexts';
import { reportQuery } from '../queries';

type Report = Schemas['FinanceReport'];

function hasPayments({ totals }: Report): boolean {
  return totals.income_categories.length + totals.expense_categories.length > 0;
}

/** A row has the patient's CPF and that of who pays: the payer, else the guardian, else the patient. */
function lacksCpf(patient: Patient): boolean {
  const guardianOrOwnCpf = patient.guardian_name ? patient.guardian_cpf : patient.cpf;
  return !patient.cpf || !(patient.payer_name ? patient.payer_cpf : guardianOrOwnCpf);
}

function ReportContent({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const patientsById = usePatientsById();
  const { formatInstant } = useAccountCalendar();
  const delivery = report.last_delivery;
  const patientsWithoutCpf = report.patient_ids.flatMap((id) => patientsById.get(id) ?? []).filter(lacksCpf);

  if (!hasPayments(report)) {
    return (
      <EmptyState icon="document-text" title={t('reports.emptyTitle')} message={t('reports.emptyMessage')} />
    );
  }
  return (
    <>
      {delivery && (
        <Banner
          tone={delivery.outcome === 'sent' ? 'success' : 'danger'}
          icon={delivery.outcome === 'sent' ? 'checkmark-circle-outline' : 'alert-circle-outline'}
          message={t(`reports.outcomes.${delivery.outcome}`, {
            email: delivery.recipient,
            time: formatInstant(delivery.created_at),
          })}
        />
      )}
      <ReportTotals totals={report.totals} />
      {patientsWithoutCpf.length > 0 && (
        <RowGroup label={t('reports.missingCpf')}>
          {patientsWithoutCpf.map((patient) => (
            <ListRow
              key={patient.id}
              title={patient.name}
              subtitle={t(patient.cpf ? 'reports.addPayerCpf' : 'reports.addPatientCpf')}
              leading={<Avatar name={patient.name} />}
              onPress={() => navigation.navigate('EditPatient', { patientId: patient.id })}
            />
          ))}
        </RowGroup>
      )}
      <Typography variant="secondary" isCentered>
        {t('reports.contents')}
      </Typography>
    </>
  );
}

export function FinanceReportsScreen({ route }: ScreenProps<'FinanceReports'>): ReactNode {
  const { t } = useTranslation('finances');
  const [month, setMonth] = useState(route.params.month);
  const query = useServerQuery(reportQuery, month);
  return (
    <Screen>
      <ScreenHeader title={t('reports.title')} exit="back" />
      <ScreenContent onRefresh={query.refetch}>
        <SyncBanner />
        <Row gap="sm" justify="space-between">
          <SplitTitle text={formatMonthTitle(month)} variant="heading" />
          <MonthButtons month={month} onChange={setMonth} />
        </Row>
        <QueryContent query={query}>{(report) => <ReportContent report={report} />}</QueryContent>
      </ScreenContent>
      {query.data && hasPayments(query.data) && <ReportActions month={month} />}
    </Screen>
  );
}
