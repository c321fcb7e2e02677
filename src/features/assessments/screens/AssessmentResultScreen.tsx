import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PerformancePlanGate } from '@/components/data/PerformancePlanGate';
import { QueryFallback } from '@/components/data/QueryContent';
import { useServerAction } from '@/components/data/useServerAction';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { PersonCard } from '@/components/ui/PersonCard';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { usePaginatedQuery, useServerQuery } from '@/sync/useServerQuery';
import { joinDetails } from '@/utils/text';

import { AnswerList } from '../components/results/AnswerList';
import { ScoreCard } from '../components/results/ScoreCard';
import { RiskFlagBanner } from '../components/RiskFlagBanner';
import { ScaleCredit } from '../components/ScaleCredit';
import { type AssessmentResult, resultQuery, type Scale, scoresQuery, useScale } from '../queries';

function DeleteResultButton({ resultId }: { resultId: string }): ReactNode {
  const { t } = useTranslation(['assessments', 'common']);
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const deletion = useServerAction(
    async (api) => {
      const isConfirmed = await askConfirmation({
        title: t('result.deleteQuestion'),
        message: t('result.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await api.DELETE('/assessment-results/{id}', { params: { path: { id: resultId } } });
        navigation.goBack();
      }
    },
    ['assessment-results'],
  );
  return (
    <ActionButton
      variant="danger"
      icon="trash-outline"
      label={t('result.delete')}
      isBusy={deletion.isRunning}
      onPress={deletion.run}
    />
  );
}

function ResultDetails({ scale, result }: { scale: Scale; result: AssessmentResult }): ReactNode {
  const { t } = useTranslation('assessments');
  const { formatInstant, toLocal } = useAccountCalendar();
  const patient = usePatient(result.patient).data;
  const scaleResults = usePaginatedQuery(scoresQuery, { patient: result.patient, scale_id: scale.id }).data;
  const isInLoadedPages = scaleResults?.some(({ id }) => id === result.id);
  return (
    <>
      {patient && (
        <>
          <PersonCard
            name={patient.name}
            subtitle={t(`result.answered.${result.source}`, { time: toLocal(result.taken_at).time })}
          />
          <RiskFlagBanner patient={patient} />
        </>
      )}
      {result.risk_acknowledged_at !== null && (
        <Banner
          tone="warning"
          icon="flag-outline"
          message={joinDetails(t('risk.acknowledged'), formatInstant(result.risk_acknowledged_at))}
        />
      )}
      <ScoreCard
        scale={scale}
        result={result}
        previousScore={result.previous_score}
        chartResults={scaleResults && isInLoadedPages ? scaleResults : [result]}
      />
      <AnswerList scale={scale} answers={result.answers} />
      <Banner tone="info" icon="information-circle-outline" message={t('noDiagnosis')} />
      <ScaleCredit scale={scale} />
      <DeleteResultButton resultId={result.id} />
    </>
  );
}

function ResultContent({ resultId }: { resultId: string }): ReactNode {
  const query = useServerQuery(resultQuery, resultId);
  const scaleQuery = useScale(query.data?.scale_id);
  return (
    <ScreenContent onRefresh={query.refetch}>
      {query.data && scaleQuery.data ? (
        <ResultDetails scale={scaleQuery.data} result={query.data} />
      ) : (
        <QueryFallback query={query.data ? scaleQuery : query} />
      )}
    </ScreenContent>
  );
}

export function AssessmentResultScreen({ route: { params } }: ScreenProps<'AssessmentResult'>): ReactNode {
  const { t } = useTranslation('assessments');
  return (
    <Screen>
      <ScreenHeader title={t('result.title')} exit="back" />
      <PerformancePlanGate description={t('tab.locked')}>
        <ResultContent resultId={params.resultId} />
      </PerformancePlanGate>
    </Screen>
  );
}
