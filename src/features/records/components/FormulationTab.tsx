import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { QueryContent } from '@/components/data/QueryContent';
import { SyncBanner } from '@/components/data/SyncBanner';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LongText } from '@/components/ui/LongText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { Patient } from '@/features/patients/queries';
import { useHasDraft } from '@/sync/drafts';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { joinDetails } from '@/utils/text';

import { RevisionsRow } from './RevisionsRow';
import { getFormulationDraftName } from '../draftNames';
import { type Formulation, formulationQuery } from '../queries';
import { getFormulationRowId } from '../writes';

function FormulationContent({
  formulation,
  patientId,
}: {
  formulation: Formulation;
  patientId: string;
}): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { formatInstant } = useAccountCalendar();
  if (formulation.body === '') {
    return (
      <EmptyState
        icon="git-network-outline"
        title={t('formulation.emptyTitle')}
        message={t('formulation.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card>
        <Row wraps gap="sm" justify="space-between">
          <Typography variant="label">
            {joinDetails(t('revisions.editedAt'), formatInstant(formulation.updated_at))}
          </Typography>
          <PendingSyncChip rowId={getFormulationRowId(patientId)} />
        </Row>
        <LongText text={formulation.body} />
      </Card>
      {formulation.revision_number > 1 && (
        <RowGroup>
          <RevisionsRow
            text={formulation}
            onPress={() => navigation.navigate('FormulationRevisions', { patientId })}
          />
        </RowGroup>
      )}
    </>
  );
}

export function FormulationTab({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const query = useServerQuery(formulationQuery, patient.id);
  const hasDraft = useHasDraft(getFormulationDraftName(patient.id));
  const editLabel = t(query.data?.body ? 'formulation.edit' : 'formulation.write');
  return (
    <>
      <ScreenContent onRefresh={query.refetch}>
        <SyncBanner />
        <QueryContent query={query} skeletonRowCount={2}>
          {(formulation) => <FormulationContent formulation={formulation} patientId={patient.id} />}
        </QueryContent>
      </ScreenContent>
      {query.data && (
        <ScreenFooter>
          <ActionButton
            icon="create-outline"
            label={hasDraft ? t('common:drafts.continue') : editLabel}
            onPress={() => navigation.navigate('EditFormulation', { patientId: patient.id })}
          />
        </ScreenFooter>
      )}
    </>
  );
}
