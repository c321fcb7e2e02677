import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PerformancePlanGate } from '@/components/data/PerformancePlanGate';
import { QueryFallback } from '@/components/data/QueryContent';
import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/RowGroup';
import type { Patient } from '@/features/patients/queries';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { type AssessmentScore, type Scale, scoresQuery } from '../queries';
import { useAssessmentOverview } from '../useAssessmentOverview';
import { ScoreCard } from './results/ScoreCard';
import { OverviewRows } from './tab/OverviewRows';
import { ResultRow } from './tab/ResultRow';

type ScaleResultsProps = {
  patientId: string;
  scale: Scale;
  latestResult: AssessmentScore;
  overviewRows: ReactNode;
  onRefresh: () => Promise<unknown>;
};

function ScaleResults({
  patientId,
  scale,
  latestResult,
  overviewRows,
  onRefresh,
}: ScaleResultsProps): ReactNode {
  const { t } = useTranslation('assessments');
  const query = usePaginatedQuery(scoresQuery, { patient: patientId, scale_id: scale.id });
  const results = query.data ?? [];
  const previousResult = results.find(
    ({ taken_at }) => Date.parse(taken_at) < Date.parse(latestResult.taken_at),
  );
  return (
    <QueryList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), onRefresh()]) }}
      layout="grouped"
      header={
        <>
          <SyncBanner />
          <ScoreCard
            scale={scale}
            result={latestResult}
            previousScore={previousResult?.score ?? null}
            chartResults={results}
          />
          {overviewRows}
          <SectionLabel text={t('tab.results', { scale: scale.short_name })} />
        </>
      }
      renderRow={(result) => <ResultRow scale={scale} result={result} />}
      emptyState={<></>}
    />
  );
}

function PatientAssessments({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('assessments');
  const overview = useAssessmentOverview(patient.id);
  const [selectedScaleId, setSelectedScaleId] = useState<string>();
  const { latestResults, scales } = overview;
  const chartResult = latestResults.find((result) => result.scale_id === selectedScaleId) ?? latestResults[0];
  const chartScale = scales.find(({ id }) => id === chartResult?.scale_id);
  const overviewRows = (
    <OverviewRows
      patient={patient}
      overview={overview}
      chartScaleId={chartScale?.id}
      onSelectScale={setSelectedScaleId}
    />
  );

  if (chartResult && chartScale) {
    return (
      // The key scrolls back to the chart when another scale is selected.
      <ScaleResults
        key={chartScale.id}
        patientId={patient.id}
        scale={chartScale}
        latestResult={chartResult}
        overviewRows={overviewRows}
        onRefresh={overview.refetch}
      />
    );
  }
  const emptyReason = overview.unsentResults.length + overview.invitations.length > 0 ? 'waiting' : 'empty';
  return (
    <ScreenContent onRefresh={overview.refetch}>
      <SyncBanner />
      {overviewRows}
      {overview.isLoaded ? (
        <EmptyState
          icon="pulse"
          title={t(`tab.${emptyReason}.title`)}
          message={t(`tab.${emptyReason}.message`)}
        />
      ) : (
        <QueryFallback query={overview} skeletonRowCount={3} />
      )}
    </ScreenContent>
  );
}

export function AssessmentsTab({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('assessments');
  const navigation = useNavigation();
  return (
    <PerformancePlanGate description={t('tab.locked')}>
      <PatientAssessments patient={patient} />
      <ScreenFooter>
        <ActionButton
          icon="add"
          label={t('tab.apply')}
          onPress={() => navigation.navigate('ScalePicker', { patientId: patient.id })}
        />
      </ScreenFooter>
    </PerformancePlanGate>
  );
}
