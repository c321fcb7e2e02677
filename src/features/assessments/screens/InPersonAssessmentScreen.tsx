import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errorMessages';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useToast } from '@/components/overlays/ToastProvider';
import { CircleButton } from '@/components/ui/CircleButton';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { playCommitHaptic } from '@/utils/haptics';

import { CompletionStep } from '../components/in-person/CompletionStep';
import { IntroductionStep } from '../components/in-person/IntroductionStep';
import { QuestionStep } from '../components/in-person/QuestionStep';
import { type Answers, type Scale, useScale } from '../queries';
import { hasRiskAnswer } from '../scaleRules';
import { useExitGuard } from '../useExitGuard';
import { createResultWrite } from '../writes';

type Stage = 'introduction' | 'answering' | 'saving' | 'completed';

function Questionnaire({ scale, patientId }: { scale: Scale; patientId: string }): ReactNode {
  const outbox = useOutbox();
  const showToast = useToast();
  const [resultId] = useState(() => randomUUID());
  const [stage, setStage] = useState<Stage>('introduction');
  const [answers, setAnswers] = useState<Answers>({});
  const indicatesRisk = hasRiskAnswer(scale, answers);
  useExitGuard({ hasUnsavedAnswers: stage !== 'completed' && Object.keys(answers).length > 0 });

  async function saveAnswers(): Promise<void> {
    const body = {
      id: resultId,
      patient: patientId,
      scale_id: scale.id,
      answers,
      taken_at: new Date().toISOString(),
    };
    setStage('saving');
    try {
      await outbox.queueWrite(createResultWrite, { body, scaleName: scale.short_name, indicatesRisk });
      playCommitHaptic();
      setStage('completed');
    } catch (error) {
      showToast({ message: translateError(error), isError: true });
      setStage('answering');
    }
  }

  if (stage === 'introduction') {
    return <IntroductionStep scale={scale} onStart={() => setStage('answering')} />;
  }
  if (stage === 'completed') {
    return <CompletionStep indicatesRisk={indicatesRisk} />;
  }
  return (
    <QuestionStep
      items={scale.items}
      answers={answers}
      isSaving={stage === 'saving'}
      onChange={setAnswers}
      onFinish={saveAnswers}
    />
  );
}

/** The patient holds the phone, so this screen shows nothing from the record, and no score. */
export function InPersonAssessmentScreen({
  navigation,
  route: { params },
}: ScreenProps<'InPersonAssessment'>): ReactNode {
  const { t } = useTranslation('assessments');
  const query = useScale(params.scaleId);
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader>
        <CircleButton
          icon="lock-closed-outline"
          label={t('exit.button')}
          onPress={() => navigation.goBack()}
        />
      </ScreenHeader>
      <Questionnaire scale={query.data} patientId={params.patientId} />
    </Screen>
  );
}
